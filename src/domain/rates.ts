import type { LocalDate } from './dates';
import type { RateChangeData, Supplier } from './records';

export const MAX_RATE_MINOR = 10_000_000;

/** Returns the rate in force on `date`. `rateChanges` is in ascending `effectiveFrom` order. */
export function getRateMinor(
  supplier: Supplier,
  rateChanges: readonly RateChangeData[],
  date: LocalDate,
): number {
  const latestChange = rateChanges
    .filter((change) => change.supplierId === supplier.id && change.effectiveFrom <= date)
    .at(-1);
  return (latestChange ?? supplier).ratePerLitreMinor;
}
