import { groupBy } from './collections';
import { listDates, type DateRange, type LocalDate } from './dates';
import { selectEntries, sumEntries, type EntryTotals } from './entries';
import { getEntryId, type Entry, type EntryData, type Household } from './records';
import { buildUsualEntry, getExpectedSessions } from './schedule';
import { selectSuppliers } from './suppliers';

/** `partlyLogged` and `notLogged` apply only to a past day with an expected delivery. */
export type DayStatus = 'logged' | 'partlyLogged' | 'noDelivery' | 'notLogged' | 'empty';

export interface DaySummary extends EntryTotals {
  date: LocalDate;
  status: DayStatus;
  entries: Entry[];
  /** The usual entry for each expected delivery of a past day that has no saved entry. */
  missingEntries: EntryData[];
}

export interface DayQuery {
  range: DateRange;
  today: LocalDate;
  supplierId?: string;
}

function getDayStatus(entries: Entry[], missingEntries: EntryData[]): DayStatus {
  if (missingEntries.length > 0) {
    return entries.length > 0 ? 'partlyLogged' : 'notLogged';
  }
  if (entries.length === 0) {
    return 'empty';
  }
  return entries.some((entry) => entry.status === 'delivered') ? 'logged' : 'noDelivery';
}

/** Returns one summary for each date of `range`, in ascending order. */
export function summarizeDays(
  household: Household,
  { range, today, supplierId }: DayQuery,
): DaySummary[] {
  const suppliers = selectSuppliers(household, supplierId);
  const savedEntries = selectEntries(household, range, supplierId);
  const savedIds = new Set(savedEntries.map((entry) => entry.id));
  const entriesByDate = groupBy(savedEntries, (entry) => entry.date);

  function listMissingEntries(date: LocalDate): EntryData[] {
    return suppliers.flatMap((supplier) =>
      getExpectedSessions(supplier, date)
        .filter((session) => !savedIds.has(getEntryId({ supplierId: supplier.id, date, session })))
        .map((session) => buildUsualEntry(household, supplier, date, session)),
    );
  }

  return listDates(range).map((date) => {
    const entries = entriesByDate.get(date) ?? [];
    const missingEntries = date < today ? listMissingEntries(date) : [];
    const status = getDayStatus(entries, missingEntries);
    return { date, status, entries, missingEntries, ...sumEntries(entries) };
  });
}
