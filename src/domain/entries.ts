import { sumBy } from './collections';
import { addDays, type DateRange, type LocalDate } from './dates';
import { computeAmountMinor } from './money';
import type { Entry, EntryData, EntryKey, Household } from './records';

export interface EntryTotals {
  totalMl: number;
  totalMinor: number;
}

type EntrySource = Pick<Household, 'entries'>;

/** Binary search for the index of the first entry dated `date` or later. */
function findLowerBound(entries: readonly Entry[], date: LocalDate): number {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const entry = entries[middle];
    if (entry && entry.date < date) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Returns the entries in `range`, in ascending date order, of one supplier or of all. */
export function selectEntries(
  { entries }: EntrySource,
  range: DateRange,
  supplierId?: string,
): Entry[] {
  return entries
    .slice(findLowerBound(entries, range.from), findLowerBound(entries, addDays(range.to, 1)))
    .filter((entry) => !supplierId || entry.supplierId === supplierId);
}

export function selectDayEntries(
  source: EntrySource,
  date: LocalDate,
  supplierId?: string,
): Entry[] {
  return selectEntries(source, { from: date, to: date }, supplierId);
}

export function findEntry(source: EntrySource, key: EntryKey): Entry | undefined {
  const dayEntries = selectDayEntries(source, key.date, key.supplierId);
  return dayEntries.find((entry) => entry.session === key.session);
}

export function sumEntries(entries: readonly EntryData[]): EntryTotals {
  return {
    totalMl: sumBy(entries, (entry) => entry.qtyMl),
    totalMinor: sumBy(entries, (entry) => entry.amountMinor),
  };
}

/** Returns `entry` with `qtyMl` and the status and amount that follow. Zero is no delivery. */
export function applyQuantity(
  entry: Omit<EntryData, 'qtyMl' | 'status' | 'amountMinor'>,
  qtyMl: number,
): EntryData {
  const status = qtyMl > 0 ? 'delivered' : 'no_delivery';
  return { ...entry, qtyMl, status, amountMinor: computeAmountMinor(qtyMl, entry.rateMinor) };
}

export function applyRate(entry: EntryData, rateMinor: number): EntryData {
  return applyQuantity({ ...entry, rateMinor }, entry.qtyMl);
}
