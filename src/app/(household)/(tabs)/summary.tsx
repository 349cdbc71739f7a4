import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AdSlot } from '@/components/ads/AdSlot';
import { BalanceTable } from '@/components/summary/BalanceTable';
import { DailyLitresCard } from '@/components/summary/DailyLitresCard';
import { ShareStatementButton } from '@/components/summary/ShareStatementButton';
import { SummaryTables } from '@/components/summary/SummaryTables';
import { SyncRefreshControl } from '@/components/sync/SyncRefreshControl';
import { ChipSelect } from '@/components/ui/ChipSelect';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeroCard } from '@/components/ui/HeroCard';
import { MonthSwitcher } from '@/components/ui/MonthSwitcher';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TabScreen } from '@/components/ui/TabScreen';
import { Tile } from '@/components/ui/Tile';
import { getMonthRange } from '@/domain/dates';
import { summarizePeriod, type PeriodSummary } from '@/domain/summary';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import { useSelectedMonth } from '@/hooks/useSelectedMonth';
import { useSupplierFilterOptions } from '@/hooks/useSupplierOptions';
import { useToday } from '@/hooks/useToday';

export default function SummaryScreen() {
  const { t } = useTranslation();
  const { formatLitres, formatMoney, formatMonthName } = useFormatter();
  const household = useHousehold();
  const supplierOptions = useSupplierFilterOptions();
  const today = useToday();
  const [month, selectMonth] = useSelectedMonth();
  const [supplierId, setSupplierId] = useState<string>();
  const summary = useMemo(
    () => summarizePeriod(household, { range: getMonthRange(month), today, supplierId }),
    [household, month, supplierId, today],
  );
  // A daily payer's month has about a hundred rows, all below the fold.
  const deferredSummary = useDeferredValue<PeriodSummary | null>(summary, null);

  return (
    <TabScreen
      title={t('summary.title')}
      actions={<ShareStatementButton range={summary.range} supplierId={supplierId} />}
      footer={<AdSlot />}
    >
      <ScrollContent refreshControl={<SyncRefreshControl />}>
        <MonthSwitcher value={month} onChange={selectMonth} />
        {household.suppliers.length > 1 && (
          <ChipSelect
            layout="scroll"
            options={supplierOptions}
            value={supplierId}
            onChange={setSupplierId}
          />
        )}
        <HeroCard
          label={t('summary.spentInMonth', { month: formatMonthName(month) })}
          figure={formatMoney(summary.totalMinor)}
          statistics={[
            { label: t('summary.totalMilk'), value: formatLitres(summary.totalMl) },
            { label: t('summary.totalPaid'), value: formatMoney(summary.paidMinor) },
          ]}
        />
        <BalanceTable summary={summary} />
        {summary.totalMl > 0 ? (
          <DailyLitresCard days={summary.days} />
        ) : (
          <EmptyState
            isInline
            title={t('summary.empty.title')}
            message={t('summary.empty.message')}
          />
        )}
        <RowGroup>
          <NavigationRow
            leading={<Tile icon="receipt-outline" />}
            title={t('bill.title')}
            subtitle={t('bill.subtitle')}
            onPress={() =>
              router.navigate({ pathname: '/check-bill', params: { month, supplierId } })
            }
          />
        </RowGroup>
        {deferredSummary && <SummaryTables summary={deferredSummary} />}
      </ScrollContent>
    </TabScreen>
  );
}
