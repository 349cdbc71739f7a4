import { useTranslation } from 'react-i18next';

import type { EntryData } from '@/domain/records';

import { useFormatter } from './useFormatter';

interface EntryLabels {
  /** `1.5 L` or `No delivery` */
  describeQuantity: (entry: EntryData) => string;
  /** `Morning · 1.5 L` */
  describeEntry: (entry: EntryData) => string;
}

export function useEntryLabels(): EntryLabels {
  const { t } = useTranslation();
  const { formatLitres } = useFormatter();

  function describeQuantity({ status, qtyMl }: EntryData): string {
    return status === 'delivered' ? formatLitres(qtyMl) : t('common.noDelivery');
  }

  function describeEntry(entry: EntryData): string {
    const session = t(`common.sessions.${entry.session}`);
    return `${session} · ${describeQuantity(entry)}`;
  }

  return { describeQuantity, describeEntry };
}
