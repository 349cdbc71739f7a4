import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthCard } from '@/components/calendar/MonthCard';
import { MonthTotals } from '@/components/calendar/MonthTotals';
import { SupplierFilterChip } from '@/components/calendar/SupplierFilterChip';
import { EntryList } from '@/components/entries/EntryList';
import { MissedDaysNotice } from '@/components/fill/MissedDaysNotice';
import { SyncRefreshControl } from '@/components/sync/SyncRefreshControl';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { IconButton } from '@/components/ui/IconButton';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { TabScreen } from '@/components/ui/TabScreen';
import { Tile } from '@/components/ui/Tile';
import { getMonth, getMonthRange } from '@/domain/dates';
import { summarizeDays } from '@/domain/days';
import { selectEntries } from '@/domain/entries';
import { useHousehold } from '@/hooks/useHousehold';
import { useSelectedMonth } from '@/hooks/useSelectedMonth';
import { useToday } from '@/hooks/useToday';

export default function CalendarScreen() {
  const { t } = useTranslation();
  const household = useHousehold();
  const today = useToday();
  const [month, selectMonth] = useSelectedMonth();
  const [supplierId, setSupplierId] = useState<string>();
  const days = summarizeDays(household, { range: getMonthRange(month), today, supplierId });
  // The grid changes first; the rows under it follow.
  const listedMonth = useDeferredValue(month);

  const actions = (
    <>
      <IconButton
        icon="search-outline"
        color="primary"
        label={t('entries.search.title')}
        onPress={() => router.navigate('/entry-search')}
      />
      {household.suppliers.length > 1 && (
        <SupplierFilterChip value={supplierId} onChange={setSupplierId} />
      )}
    </>
  );
  const todayButton = month !== getMonth(today) && (
    <FloatingButton
      icon="today-outline"
      label={t('calendar.backToToday')}
      onPress={() => selectMonth(getMonth(today))}
    />
  );

  return (
    <TabScreen title={t('calendar.title')} actions={actions} floatingAction={todayButton}>
      <EntryList
        entries={selectEntries(household, getMonthRange(listedMonth), supplierId)}
        refreshControl={<SyncRefreshControl />}
        header={
          <>
            <MonthCard
              month={month}
              days={days}
              supplierId={supplierId}
              onMonthChange={selectMonth}
            />
            <MissedDaysNotice supplierId={supplierId} />
            <RowGroup>
              <MonthTotals days={days} />
              <NavigationRow
                leading={<Tile icon="duplicate-outline" />}
                title={t('fill.range.title')}
                onPress={() => router.navigate('/log-days')}
              />
            </RowGroup>
          </>
        }
        emptyState={
          <EmptyState
            isInline
            title={t('calendar.empty.title')}
            message={t('calendar.empty.message')}
          />
        }
      />
    </TabScreen>
  );
}
