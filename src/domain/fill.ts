import { addDays, listDates, toLocalDate, type DateRange, type LocalDate } from './dates';
import { summarizeDays } from './days';
import { findEntry } from './entries';
import type { EntryData, Household, Supplier } from './records';
import { buildUsualEntry, getScheduledSessions } from './schedule';

export const MAX_FILL_DAY_COUNT = 92;

const LOOKBACK_DAY_COUNT = 31;

/** Returns the usual entry for each expected delivery of the recent past that has no entry. */
export function listMissedEntries(
  household: Household,
  today: LocalDate,
  supplierId?: string,
): EntryData[] {
  const range = { from: addDays(today, -LOOKBACK_DAY_COUNT), to: addDays(today, -1) };
  return summarizeDays(household, { range, today, supplierId }).flatMap(
    (day) => day.missingEntries,
  );
}

/** As `listMissedEntries` for any `range`, by the weekly pattern, ignoring `scheduleStartDate`. */
export function listUnloggedEntries(
  household: Household,
  suppliers: readonly Supplier[],
  range: DateRange,
): EntryData[] {
  const usualEntries = listDates(range).flatMap((date) =>
    suppliers.flatMap((supplier) =>
      getScheduledSessions(supplier, date).map((session) =>
        buildUsualEntry(household, supplier, date, session),
      ),
    ),
  );
  return usualEntries.filter((entry) => !findEntry(household, entry));
}

/** True if milk logged in `range` may already be counted in the supplier's initial balance. */
export function overlapsInitialBalance(supplier: Supplier, range: DateRange): boolean {
  return (
    supplier.initialBalanceMinor !== 0 && range.from < toLocalDate(new Date(supplier.createdAt))
  );
}
