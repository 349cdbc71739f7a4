import { groupBy } from './collections';
import { MAX_DATE, MIN_DATE, type DateRange, type LocalDate } from './dates';
import { selectEntries } from './entries';
import { compareNewestFirst, getPaymentPeriod, sumPayments } from './payments';
import { getPresetRange } from './rangePresets';
import type { Household, Payment, PaymentData, PaymentMethod, Supplier } from './records';

export interface PaymentSuggestion {
  /** `MAX_DATE` for the full balance. */
  throughDate: LocalDate;
  amountMinor: number;
  /** Null if only the initial balance is unpaid. */
  period: DateRange | null;
}

/** Returns `household` without the payment being edited, for the functions below. */
export function excludePayment(household: Household, paymentId: string): Household {
  return { ...household, payments: household.payments.filter(({ id }) => id !== paymentId) };
}

function selectSupplierPayments({ payments }: Household, supplierId: string): Payment[] {
  return payments.filter((payment) => payment.supplierId === supplierId);
}

/** Offers the charges through `throughDate` minus all payments, which pay the oldest days first. */
function buildSuggestion(
  household: Household,
  supplier: Supplier,
  throughDate: LocalDate,
): PaymentSuggestion {
  const range = { from: MIN_DATE, to: throughDate };
  const paidMinor = sumPayments(selectSupplierPayments(household, supplier.id));
  let amountMinor = supplier.initialBalanceMinor - paidMinor;
  const unpaidDates: LocalDate[] = [];

  for (const entry of selectEntries(household, range, supplier.id)) {
    amountMinor += entry.amountMinor;
    if (amountMinor > 0 && entry.amountMinor > 0) {
      unpaidDates.push(entry.date);
    }
  }

  const from = unpaidDates[0];
  const to = throughDate === MAX_DATE ? unpaidDates.at(-1) : throughDate;
  return { throughDate, amountMinor, period: from && to ? { from, to } : null };
}

/** Returns the full balance and the dues to last week and last month, if positive and distinct. */
export function listPaymentSuggestions(
  household: Household,
  supplier: Supplier,
  today: LocalDate,
): PaymentSuggestion[] {
  const throughDates = [
    MAX_DATE,
    getPresetRange('lastWeek', today).to,
    getPresetRange('lastMonth', today).to,
  ];
  const suggestions: PaymentSuggestion[] = [];

  for (const throughDate of throughDates) {
    const suggestion = buildSuggestion(household, supplier, throughDate);
    const isRepeated = suggestions.some((other) => other.amountMinor === suggestion.amountMinor);
    if (suggestion.amountMinor > 0 && !isRepeated) {
      suggestions.push(suggestion);
    }
  }
  return suggestions;
}

/** Returns the method of the supplier's latest payment, or cash before the first. */
export function getLastMethod(household: Household, supplierId: string): PaymentMethod {
  const [latestPayment] = selectSupplierPayments(household, supplierId).sort(compareNewestFirst);
  return latestPayment?.method ?? 'cash';
}

/** A null `period` keeps a single bound, which the API allows and the editor cannot show. */
export function applyPeriod(payment: PaymentData, period: DateRange | null): PaymentData {
  if (!period && !getPaymentPeriod(payment)) {
    return payment;
  }
  return { ...payment, periodFrom: period?.from ?? null, periodTo: period?.to ?? null };
}

function isSameTransaction(first: PaymentData, second: PaymentData): boolean {
  return (
    first.supplierId === second.supplierId &&
    first.date === second.date &&
    first.amountMinor === second.amountMinor
  );
}

export function hasDuplicatePayment({ payments }: Household, payment: PaymentData): boolean {
  return payments.some((other) => isSameTransaction(other, payment));
}

/** Two devices can each record one payment before either has pulled the other's. */
export function findDuplicatePaymentIds(payments: readonly Payment[]): Set<string> {
  const ids = new Set<string>();
  for (const dayPayments of groupBy(payments, (payment) => payment.date).values()) {
    for (const payment of dayPayments) {
      if (dayPayments.some((other) => other !== payment && isSameTransaction(other, payment))) {
        ids.add(payment.id);
      }
    }
  }
  return ids;
}
