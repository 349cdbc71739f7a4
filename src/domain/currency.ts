import { code as findCurrency } from 'currency-codes';

export const DEFAULT_CURRENCY = 'INR';

const DEFAULT_DECIMAL_PLACES = 2;

/** Reads ISO 4217 rather than `Intl`, which gives currencies such as PKR no decimal places. */
export function getDecimalPlaces(currency: string): number {
  return findCurrency(currency)?.digits ?? DEFAULT_DECIMAL_PLACES;
}

/** Strips a formatted zero, because Hermes has no `formatToParts` on iOS. */
export function getCurrencySymbol(currency: string, locale: string): string {
  const numberFormat = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  return numberFormat.format(0).replace('0', '').trim();
}
