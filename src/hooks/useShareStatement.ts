import { useTranslation } from 'react-i18next';

import type { DateRange } from '@/domain/dates';
import { summarizePeriod } from '@/domain/summary';
import { getSupplierName } from '@/domain/suppliers';
import { formatStatement } from '@/i18n/formatStatement';

import { useFormatter } from './useFormatter';
import { useHousehold } from './useHousehold';
import { useShareText } from './useShareText';
import { useToday } from './useToday';

/** Returns a function that shares one supplier's statement, up to today at most. */
export function useShareStatement(): (supplierId: string, range: DateRange) => Promise<void> {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const household = useHousehold();
  const today = useToday();
  const shareText = useShareText();

  return (supplierId, { from, to }) => {
    const range = { from, to: to < today ? to : today };
    const summary = summarizePeriod(household, { range, today, supplierId });
    const supplierName = getSupplierName(household, supplierId);
    return shareText(formatStatement(t, formatter, supplierName, summary));
  };
}
