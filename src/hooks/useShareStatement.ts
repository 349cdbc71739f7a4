import { useTranslation } from 'react-i18next';

import type { DateRange } from '@/domain/dates';
import { computeAmountMinor } from '@/domain/money';
import type { Payment } from '@/domain/records';
import { joinEqualDays, sumByRate, type DayRun, type RateTotals } from '@/domain/statement';
import { summarizePeriod } from '@/domain/summary';
import { getSupplierName } from '@/domain/suppliers';

import { useFormatter } from './useFormatter';
import { useHousehold } from './useHousehold';
import { useShareText } from './useShareText';
import { useToday } from './useToday';

function formatSection(title: string, lines: readonly string[]): string {
  return lines.length > 0 ? [title, ...lines].join('\n') : '';
}

/**
 * Returns a function that shares one supplier's statement. The text has short lines and no aligned
 * columns, for chat apps, and none of the household's notes.
 */
export function useShareStatement(): (supplierId: string, range: DateRange) => Promise<void> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const household = useHousehold();
  const today = useToday();
  const shareText = useShareText();

  function describeRun({ range, status, dailyMl }: DayRun): string {
    if (dailyMl === 0) {
      return t(`common.dayStatus.${status}`);
    }
    const quantity = formatter.formatLitres(dailyMl);
    const text = range.from === range.to ? quantity : t('statement.perDay', { quantity });
    return status === 'partlyLogged' ? t('statement.partlyLogged', { quantity: text }) : text;
  }

  function formatRun(run: DayRun): string {
    return `${formatter.formatShortDateRange(run.range)}: ${describeRun(run)}`;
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
    return `${formatter.formatShortDate(date)}: ${formatter.formatMoney(amountMinor)} (${methodName})`;
  }

  return (supplierId, { from, to }) => {
    const range = { from, to: to < today ? to : today };
    const summary = summarizePeriod(household, { range, today, supplierId });
    const sections = [
      formatSection(t('statement.title'), [
        getSupplierName(household, supplierId),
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
      formatSection(
        t('statement.laterPayments'),
        summary.laterPayments.map(formatPayment).reverse(),
      ),
    ];
    return shareText(sections.filter(Boolean).join('\n\n'));
  };
}
