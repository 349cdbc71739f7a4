import type { TFunction } from 'i18next';

import { countDays } from '@/domain/dates';
import { computeAmountMinor } from '@/domain/money';
import type { Payment } from '@/domain/records';
import { joinEqualDays, sumByRate, type DayRun, type RateTotals } from '@/domain/statement';
import type { PeriodSummary } from '@/domain/summary';

import type { DateFormatter } from './dateFormatter';
import type { NumberFormatter } from './numberFormatter';

/** In a longer period, a day and month without a year can name two dates. */
const DAYS_PER_YEAR = 365;

function formatSection(title: string, lines: readonly string[]): string {
  return lines.length > 0 ? [title, ...lines].join('\n') : '';
}

/** The text has short lines and no aligned columns, for chat apps, and no private notes. */
export function formatStatement(
  t: TFunction,
  formatter: DateFormatter & NumberFormatter,
  supplierName: string,
  summary: PeriodSummary,
): string {
  const { range } = summary;
  const needsYear = countDays(range) > DAYS_PER_YEAR;
  const formatDate = needsYear ? formatter.formatDate : formatter.formatShortDate;
  const formatDateRange = needsYear ? formatter.formatDateRange : formatter.formatShortDateRange;

  function describeRun({ range, status, dailyMl }: DayRun): string {
    if (dailyMl === 0) {
      return t(`common.dayStatus.${status}`);
    }
    const quantity = formatter.formatLitres(dailyMl);
    const text = range.from === range.to ? quantity : t('statement.perDay', { quantity });
    return status === 'partlyLogged' ? t('statement.partlyLogged', { quantity: text }) : text;
  }

  function formatRun(run: DayRun): string {
    return `${formatDateRange(run.range)}: ${describeRun(run)}`;
  }

  function formatRateTotals({ rateMinor, totalMl, totalMinor }: RateTotals): string {
    const line = t('statement.rateLine', {
      quantity: formatter.formatLitres(totalMl),
      rate: formatter.formatMoney(rateMinor),
      amount: formatter.formatMoney(totalMinor),
    });
    const isPlainProduct = computeAmountMinor(totalMl, rateMinor) === totalMinor;
    return isPlainProduct ? line : t('statement.roundedDaily', { line });
  }

  function formatPayment({ date, amountMinor, method }: Payment): string {
    const methodName = t(`payments.methods.${method}`);
    return `${formatDate(date)}: ${formatter.formatMoney(amountMinor)} (${methodName})`;
  }

  const sections = [
    formatSection(t('statement.title'), [
      supplierName,
      `${formatter.formatFullDate(range.from)} – ${formatter.formatFullDate(range.to)}`,
    ]),
    formatSection(t('statement.days'), joinEqualDays(summary.days).map(formatRun)),
    formatSection(t('statement.rates'), sumByRate(summary.days).map(formatRateTotals)),
    formatSection(t('payments.title'), summary.payments.map(formatPayment).reverse()),
    formatSection(t('statement.balance'), [
      `${t('summary.openingBalance')}: ${formatter.formatBalance(summary.openingBalanceMinor)}`,
      `${t('summary.totalMilk')}: ${formatter.formatTotals(summary)}`,
      `${t('summary.totalPaid')}: ${formatter.formatMoney(summary.paidMinor)}`,
      `${t('summary.closingBalance')}: ${formatter.formatBalance(summary.closingBalanceMinor)}`,
    ]),
    formatSection(t('statement.laterPayments'), summary.laterPayments.map(formatPayment).reverse()),
  ];
  return sections.filter(Boolean).join('\n\n');
}
