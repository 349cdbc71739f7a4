import { getDecimalPlaces } from './currency';
import { isInRange, type DateRange } from './dates';
import { parseMoney } from './money';
import type { Payment, PaymentMethod } from './records';
import { createTextMatcher } from './text';

/** An undefined field restricts nothing. */
export interface PaymentFilter {
  supplierId?: string;
  method?: PaymentMethod;
  range?: DateRange;
}

interface PaymentQuery {
  query: string;
  currency: string;
  locale: string;
}

export function countActiveFilters(filter: PaymentFilter): number {
  return Object.values(filter).filter(Boolean).length;
}

export function filterPayments(
  payments: readonly Payment[],
  { supplierId, method, range }: PaymentFilter,
): Payment[] {
  return payments.filter(
    (payment) =>
      (!supplierId || payment.supplierId === supplierId) &&
      (!method || payment.method === method) &&
      (!range || isInRange(payment.date, range)),
  );
}

/** Matches the note or the amount. A whole amount ignores the fraction: 697 finds 697.19. */
export function searchPayments(
  payments: readonly Payment[],
  { query, currency, locale }: PaymentQuery,
): Payment[] {
  const matchesNote = createTextMatcher(query);
  const typedAmount = parseMoney(query, currency, locale);
  const minorPerUnit = 10 ** getDecimalPlaces(currency);

  function matchesAmount(amountMinor: number): boolean {
    const wholeAmountMinor = amountMinor - (amountMinor % minorPerUnit);
    return typedAmount.ok && [amountMinor, wholeAmountMinor].includes(typedAmount.amountMinor);
  }

  return payments.filter(
    ({ note, amountMinor }) => matchesNote(note) || matchesAmount(amountMinor),
  );
}
