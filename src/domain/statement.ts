import { groupBy } from './collections';
import { addDays, type DateRange } from './dates';
import type { DayStatus, DaySummary } from './days';
import { sumEntries, type EntryTotals } from './entries';

export interface DayRun {
  range: DateRange;
  status: DayStatus;
  dailyMl: number;
}

export type RateTotals = EntryTotals & { rateMinor: number };

/** Joins consecutive days of equal status and quantity. Omits days with the status `empty`. */
export function joinEqualDays(days: readonly DaySummary[]): DayRun[] {
  const runs: DayRun[] = [];
  for (const { date, status, totalMl } of days.filter((day) => day.status !== 'empty')) {
    const run = runs.at(-1);
    if (run?.status === status && run.dailyMl === totalMl && addDays(run.range.to, 1) === date) {
      run.range.to = date;
    } else {
      runs.push({ range: { from: date, to: date }, status, dailyMl: totalMl });
    }
  }
  return runs;
}

/** Returns the delivered milk at each rate, in order of first use. */
export function sumByRate(days: readonly DaySummary[]): RateTotals[] {
  const deliveries = days.flatMap((day) => day.entries).filter((entry) => entry.qtyMl > 0);
  return [...groupBy(deliveries, (entry) => entry.rateMinor)].map(([rateMinor, entries]) => ({
    rateMinor,
    ...sumEntries(entries),
  }));
}
