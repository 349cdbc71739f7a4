import { useTranslation } from 'react-i18next';

import { AdSlot } from '@/components/ads/AdSlot';
import { MissedDaysNotice } from '@/components/fill/MissedDaysNotice';
import { ReminderOffer } from '@/components/settings/ReminderOffer';
import { NoSupplierState } from '@/components/suppliers/NoSupplierState';
import { RecoveryNotice } from '@/components/sync/RecoveryNotice';
import { SyncChip } from '@/components/sync/SyncChip';
import { SyncRefreshControl } from '@/components/sync/SyncRefreshControl';
import { BalanceHero } from '@/components/today/BalanceHero';
import { SupplierCard } from '@/components/today/SupplierCard';
import { WeekCard } from '@/components/today/WeekCard';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TabScreen } from '@/components/ui/TabScreen';
import { selectActiveSuppliers } from '@/domain/suppliers';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import { useToday } from '@/hooks/useToday';

export default function TodayScreen() {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();
  const today = useToday();
  const suppliers = selectActiveSuppliers(useHousehold());

  return (
    <TabScreen
      title={t('today.title')}
      subtitle={formatLongDate(today)}
      actions={<SyncChip />}
      footer={<AdSlot />}
    >
      <ScrollContent refreshControl={<SyncRefreshControl />}>
        <RecoveryNotice />
        <BalanceHero />
        {suppliers.map((supplier) => (
          // The date in the key resets each card at midnight.
          <SupplierCard key={`${supplier.id}_${today}`} supplier={supplier} today={today} />
        ))}
        <MissedDaysNotice />
        {suppliers.length > 0 ? <WeekCard /> : <NoSupplierState />}
        <ReminderOffer />
      </ScrollContent>
    </TabScreen>
  );
}
