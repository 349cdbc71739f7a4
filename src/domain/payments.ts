import { compareStrings, sumBy } from './collections';
import { isInRange, type DateRange } from './dates';
import type { Household, Payment, PaymentData, PaymentMethod } from './records';

export const MAX_PAYMENT_MINOR = 10_000_000;
export const PAYMENT_METHODS: readonly PaymentMethod[] = ['cash', 'wallet', 'bank', 'other'];

export function compareNewestFirst(first: PaymentData, second: PaymentData): number {
  return (
    compareStrings(second.date, first.date) || compareStrings(second.createdAt, first.createdAt)
  );
}

/** Returns the payments dated in `range`, newest first, of one supplier or of all. */
export function selectPayments(
  { payments }: Household,
  range: DateRange,
  supplierId?: string,
): Payment[] {
  return payments
    .filter((payment) => isInRange(payment.date, range))
    .filter((payment) => !supplierId || payment.supplierId === supplierId)
    .sort(compareNewestFirst);
}

export function sumPayments(payments: readonly PaymentData[]): number {
  return sumBy(payments, (payment) => payment.amountMinor);
}

export function getPaymentPeriod({ periodFrom, periodTo }: PaymentData): DateRange | null {
  return periodFrom && periodTo ? { from: periodFrom, to: periodTo } : null;
}
