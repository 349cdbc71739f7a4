import { addDays, MAX_DATE } from './dates';
import { applyRate, selectEntries, sumEntries } from './entries';
import { getRateMinor } from './rates';
import type { EntryData, Household, RateChangeData, Supplier } from './records';

export interface Repricing {
  /** The saved deliveries whose rate would change, at the new rate. */
  entries: EntryData[];
  balanceChangeMinor: number;
}

export function findNextRateChange(
  { rateChanges }: Household,
  change: RateChangeData,
): RateChangeData | undefined {
  return rateChanges.find(
    (other) => other.supplierId === change.supplierId && other.effectiveFrom > change.effectiveFrom,
  );
}

/** Applies `change` to saved entries, up to the next rate change. An overridden rate stays. */
export function planRepricing(household: Household, change: RateChangeData): Repricing {
  const nextChange = findNextRateChange(household, change);
  const lastDate = nextChange ? addDays(nextChange.effectiveFrom, -1) : MAX_DATE;
  const range = { from: change.effectiveFrom, to: lastDate };
  const savedEntries = selectEntries(household, range, change.supplierId)
    .filter((entry) => entry.status === 'delivered' && !entry.isRateOverridden)
    .filter((entry) => entry.rateMinor !== change.ratePerLitreMinor);
  const entries = savedEntries.map((entry) => applyRate(entry, change.ratePerLitreMinor));

  return {
    entries,
    balanceChangeMinor: sumEntries(entries).totalMinor - sumEntries(savedEntries).totalMinor,
  };
}

/** Returns the rate that replaces `change` once it is removed. */
export function getPrecedingRateMinor(
  { rateChanges }: Household,
  supplier: Supplier,
  change: RateChangeData,
): number {
  return getRateMinor(supplier, rateChanges, addDays(change.effectiveFrom, -1));
}
