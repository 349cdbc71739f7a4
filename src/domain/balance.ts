import { sumBy } from './collections';
import { MAX_DATE, type LocalDate } from './dates';
import type { EntryData, Household, PaymentData, Supplier } from './records';

/** The limit on a typed balance or bill. */
export const MAX_BALANCE_MINOR = 1_000_000_000;

export type BalanceStatus = 'due' | 'advance' | 'settled';

export interface SupplierBalance {
  supplier: Supplier;
  /** Positive when due to the supplier, negative for an advance. */
  balanceMinor: number;
}

/** Dues and advances stay apart: their difference across suppliers is owed to nobody. */
export interface BalanceOverview {
  dueMinor: number;
  advanceMinor: number;
  largestDue: SupplierBalance | undefined;
  advances: SupplierBalance[];
}

function sumAmounts(
  records: readonly (EntryData | PaymentData)[],
  supplierId: string,
  throughDate: LocalDate,
): number {
  let totalMinor = 0;
  for (const record of records) {
    if (record.supplierId === supplierId && record.date <= throughDate) {
      totalMinor += record.amountMinor;
    }
  }
  return totalMinor;
}

/**
 * Returns the balance at the end of `throughDate`. The default covers every record, since a device
 * in a later time zone can date one after this device's today.
 */
export function computeBalanceMinor(
  { entries, payments }: Household,
  supplier: Supplier,
  throughDate: LocalDate = MAX_DATE,
): number {
  const chargedMinor = sumAmounts(entries, supplier.id, throughDate);
  const paidMinor = sumAmounts(payments, supplier.id, throughDate);
  return supplier.initialBalanceMinor + chargedMinor - paidMinor;
}

/** An archived supplier is listed until its balance is zero. */
export function isListedBalance({ supplier, balanceMinor }: SupplierBalance): boolean {
  return supplier.active || balanceMinor !== 0;
}

export function listBalances(household: Household): SupplierBalance[] {
  return household.suppliers
    .map((supplier) => ({ supplier, balanceMinor: computeBalanceMinor(household, supplier) }))
    .filter(isListedBalance);
}

export function summarizeBalances(balances: readonly SupplierBalance[]): BalanceOverview {
  const advances = balances.filter(({ balanceMinor }) => balanceMinor < 0);
  const dues = balances
    .filter(({ balanceMinor }) => balanceMinor > 0)
    .sort((first, second) => second.balanceMinor - first.balanceMinor);
  return {
    dueMinor: sumBy(dues, ({ balanceMinor }) => balanceMinor),
    advanceMinor: sumBy(advances, ({ balanceMinor }) => -balanceMinor),
    largestDue: dues[0],
    advances,
  };
}

export function getBalanceStatus(balanceMinor: number): BalanceStatus {
  if (balanceMinor === 0) {
    return 'settled';
  }
  return balanceMinor > 0 ? 'due' : 'advance';
}
