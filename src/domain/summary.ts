import { computeBalanceMinor, type SupplierBalance } from './balance';
import { sumBy } from './collections';
import { listWeeks, type DateRange } from './dates';
import { summarizeDays, type DayQuery, type DaySummary } from './days';
import { selectEntries, sumEntries, type EntryTotals } from './entries';
import { compareNewestFirst, getPaymentPeriod, selectPayments, sumPayments } from './payments';
import type { Household, Payment } from './records';
import { selectSuppliers } from './suppliers';

export type WeekSummary = EntryTotals & { range: DateRange };

export interface PeriodSummary extends EntryTotals {
  range: DateRange;
  /** Undefined for all suppliers. */
  supplierId: string | undefined;
  paidMinor: number;
  openingBalanceMinor: number;
  closingBalanceMinor: number;
  closingBalances: SupplierBalance[];
  days: DaySummary[];
  /** Monday-first, and clipped to `range`. */
  weeks: WeekSummary[];
  payments: Payment[];
  /** Dated after `range` but covering part of it. They are in none of the totals. */
  laterPayments: Payment[];
}

function coversRange(payment: Payment, range: DateRange): boolean {
  const period = getPaymentPeriod(payment);
  return period !== null && period.from <= range.to && period.to >= range.from;
}

export function summarizePeriod(household: Household, query: DayQuery): PeriodSummary {
  const { range, supplierId } = query;
  const days = summarizeDays(household, query);
  const weeks = listWeeks(range).map((week) => ({
    range: week,
    ...sumEntries(selectEntries(household, week, supplierId)),
  }));
  const totals = sumEntries(selectEntries(household, range, supplierId));
  const payments = selectPayments(household, range, supplierId);
  const paidMinor = sumPayments(payments);

  const closingBalances = selectSuppliers(household, supplierId).map((supplier) => ({
    supplier,
    balanceMinor: computeBalanceMinor(household, supplier, range.to),
  }));
  const closingBalanceMinor = sumBy(closingBalances, ({ balanceMinor }) => balanceMinor);

  const laterPayments = household.payments
    .filter((payment) => payment.date > range.to && coversRange(payment, range))
    .filter((payment) => !supplierId || payment.supplierId === supplierId)
    .sort(compareNewestFirst);

  return {
    range,
    supplierId,
    ...totals,
    paidMinor,
    openingBalanceMinor: closingBalanceMinor - totals.totalMinor + paidMinor,
    closingBalanceMinor,
    closingBalances,
    days,
    weeks,
    payments,
    laterPayments,
  };
}
