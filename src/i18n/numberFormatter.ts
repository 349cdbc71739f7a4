import type { TFunction } from 'i18next';

import { getBalanceStatus } from '@/domain/balance';
import { getCurrencySymbol, getDecimalPlaces } from '@/domain/currency';
import type { EntryTotals } from '@/domain/entries';
import { formatMoneyInput } from '@/domain/money';
import { ML_PER_LITRE } from '@/domain/quantity';

export interface NumberFormatter {
  locale: string;
  currency: string;
  currencySymbol: string;
  /** `1,500` */
  formatNumber: (value: number) => string;
  /** `₹1,240.00` */
  formatMoney: (amountMinor: number) => string;
  /** `+ ₹60.00` or `− ₹500.00` */
  formatMoneyChange: (changeMinor: number) => string;
  /** `1,240.00`, to prefill a field. */
  formatMoneyInput: (amountMinor: number) => string;
  /** `₹400.00 due`, `₹50.00 advance` or `Settled` */
  formatBalance: (balanceMinor: number) => string;
  /** `0.5 L` */
  formatLitres: (qtyMl: number) => string;
  /** `1,500 ml` */
  formatMl: (qtyMl: number) => string;
  /** `500 ml` below one litre, otherwise `1.5 L`. */
  formatQuantity: (qtyMl: number) => string;
  /** `4 L · ₹256.00` */
  formatTotals: (totals: EntryTotals) => string;
}

export function createNumberFormatter(
  t: TFunction,
  locale: string,
  currency: string,
): NumberFormatter {
  const decimalPlaces = getDecimalPlaces(currency);
  const numberFormat = new Intl.NumberFormat(locale);
  const moneyFormat = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimalPlaces,
    maximumFractionDigits: decimalPlaces,
  });

  function formatMoney(amountMinor: number): string {
    const sign = amountMinor < 0 ? '−' : '';
    return sign + moneyFormat.format(Math.abs(amountMinor) / 10 ** decimalPlaces);
  }

  function formatMoneyChange(changeMinor: number): string {
    if (changeMinor === 0) {
      return formatMoney(0);
    }
    return `${changeMinor > 0 ? '+' : '−'} ${formatMoney(Math.abs(changeMinor))}`;
  }

  function formatBalance(balanceMinor: number): string {
    const amount = formatMoney(Math.abs(balanceMinor));
    return t(`common.balance.${getBalanceStatus(balanceMinor)}`, { amount });
  }

  function formatLitres(qtyMl: number): string {
    return t('common.litres', { quantity: numberFormat.format(qtyMl / ML_PER_LITRE) });
  }

  function formatMl(qtyMl: number): string {
    return `${numberFormat.format(qtyMl)} ${t('common.ml')}`;
  }

  return {
    locale,
    currency,
    currencySymbol: getCurrencySymbol(currency, locale),
    formatNumber: (value) => numberFormat.format(value),
    formatMoney,
    formatMoneyChange,
    formatMoneyInput: (amountMinor) => formatMoneyInput(amountMinor, currency, locale),
    formatBalance,
    formatLitres,
    formatMl,
    formatQuantity: (qtyMl) => (qtyMl < ML_PER_LITRE ? formatMl(qtyMl) : formatLitres(qtyMl)),
    formatTotals: ({ totalMl, totalMinor }) =>
      `${formatLitres(totalMl)} · ${formatMoney(totalMinor)}`,
  };
}
