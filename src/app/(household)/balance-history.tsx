import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { openSettlement } from '@/components/navigation/links';
import { LedgerRow } from '@/components/payments/LedgerRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FigureCard } from '@/components/ui/FigureCard';
import { GroupedList } from '@/components/ui/GroupedList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackScreen } from '@/components/ui/StackScreen';
import { getBalanceStatus } from '@/domain/balance';
import { getYear } from '@/domain/dates';
import { buildLedger, type LedgerLine } from '@/domain/ledger';
import { findSupplier } from '@/domain/suppliers';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';

export default function BalanceHistoryScreen() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { supplierId } = useLocalSearchParams<{ supplierId?: string }>();
  const household = useHousehold();
  const supplier = findSupplier(household, supplierId);

  if (!supplier) {
    return <Redirect href="/payments" />;
  }

  const ledger = buildLedger(household, supplier);
  const balanceMinor = ledger[0]?.balanceMinor ?? 0;
  const status = getBalanceStatus(balanceMinor);

  function getGroupTitle(line: LedgerLine): string {
    return line.type === 'initialBalance' ? t('ledger.earlier') : String(getYear(line.date));
  }

  return (
    <StackScreen
      title={t('ledger.title')}
      footer={
        status === 'due' && (
          <Button label={t('payments.settleUp')} onPress={() => openSettlement(supplier.id)} />
        )
      }
    >
      <GroupedList
        items={ledger}
        getGroupKey={getGroupTitle}
        renderGroupHeader={(title) => <SectionHeader title={title} />}
        renderRow={(line) => <LedgerRow line={line} supplierId={supplier.id} />}
        header={
          <FigureCard
            label={t(`common.balanceStatus.${status}`)}
            figure={formatMoney(Math.abs(balanceMinor))}
            color={status === 'advance' ? 'success' : 'text'}
            caption={supplier.name}
          />
        }
        emptyState={
          <EmptyState
            isInline
            icon="receipt-outline"
            title={t('ledger.emptyTitle')}
            message={t('ledger.emptyMessage')}
          />
        }
      />
    </StackScreen>
  );
}
