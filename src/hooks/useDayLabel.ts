import { useTranslation } from 'react-i18next';

import type { DaySummary } from '@/domain/days';

import { useFormatter } from './useFormatter';

/** Returns a day in words for a screen reader: `Friday, 22 January, Logged, 1 L · ₹60.00`. */
export function useDayLabel(day: DaySummary): string {
  const { t } = useTranslation();
  const { formatLongDate, formatTotals } = useFormatter();

  const label = `${formatLongDate(day.date)}, ${t(`common.dayStatus.${day.status}`)}`;
  return day.totalMl > 0 ? `${label}, ${formatTotals(day)}` : label;
}
