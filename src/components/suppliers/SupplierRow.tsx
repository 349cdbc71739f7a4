import { useTranslation } from 'react-i18next';

import { openSupplierEditor } from '@/components/navigation/links';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { DAYS_PER_WEEK } from '@/domain/dates';
import { getRateMinor } from '@/domain/rates';
import type { Supplier } from '@/domain/records';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import { useToday } from '@/hooks/useToday';

import { SupplierTile } from './SupplierTile';

export function SupplierRow({ supplier }: { supplier: Supplier }) {
  const { t } = useTranslation();
  const { formatMoney, formatShortWeekday } = useFormatter();
  const rateMinor = getRateMinor(supplier, useHousehold().rateChanges, useToday());
  const rate = t('common.shortRate', { rate: formatMoney(rateMinor) });

  function describeSchedule({ deliveryWeekdays, sessions }: Supplier): string {
    if (deliveryWeekdays.length < DAYS_PER_WEEK) {
      return deliveryWeekdays.map(formatShortWeekday).join(', ');
    }
    return sessions === 'both' ? t('suppliers.bothSessions') : t(`common.sessions.${sessions}`);
  }

  return (
    <NavigationRow
      leading={<SupplierTile name={supplier.name} isMuted={!supplier.active} />}
      title={supplier.name}
      subtitle={`${rate} · ${describeSchedule(supplier)}`}
      onPress={() => openSupplierEditor(supplier.id)}
    />
  );
}
