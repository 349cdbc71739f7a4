import { code as findCurrency, data as iso4217 } from 'currency-codes';

export const DEFAULT_CURRENCY = 'INR';

const DEFAULT_DECIMAL_PLACES = 2;

/** ISO 4217 also lists funds, metals and test codes, in which nobody buys milk. */
const NON_CIRCULATING_CODE = /^(BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW|X(?!AF|CD|CG|OF|PF)..)$/;

export interface Currency {
  /** The ISO 4217 code. */
  id: string;
  englishName: string;
  countries: string[];
  decimalPlaces: number;
}

export const CURRENCIES: readonly Currency[] = iso4217
  .filter(({ code }) => !NON_CIRCULATING_CODE.test(code))
  .map(({ code, currency, countries, digits }) => ({
    id: code,
    englishName: currency,
    countries,
    decimalPlaces: digits,
  }));

/** Returns the device's currency, or the default where the device reports none that is listed. */
export function suggestCurrency(deviceCurrency: string | null): string {
  return CURRENCIES.find(({ id }) => id === deviceCurrency)?.id ?? DEFAULT_CURRENCY;
}

/** Reads ISO 4217 rather than `Intl`, which gives currencies such as PKR no decimal places. */
export function getDecimalPlaces(currency: string): number {
  return findCurrency(currency)?.digits ?? DEFAULT_DECIMAL_PLACES;
}

/** Strips the digit from a formatted amount, because Hermes has no `formatToParts` on iOS. */
function formatCurrencyLabel(
  currency: string,
  locale: string,
  currencyDisplay: 'symbol' | 'name',
): string {
  const numberFormat = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    currencyDisplay,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  return numberFormat.format(1).replace('1', '').trim();
}

export function getCurrencySymbol(currency: string, locale: string): string {
  return formatCurrencyLabel(currency, locale, 'symbol');
}

export function getCurrencyName(currency: string, locale: string): string {
  return formatCurrencyLabel(currency, locale, 'name');
}
