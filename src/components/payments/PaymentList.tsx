import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncRefreshControl } from '@/components/sync/SyncRefreshControl';
import { GroupedList, type GroupedListProps } from '@/components/ui/GroupedList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getMonth, type Month } from '@/domain/dates';
import { findDuplicatePaymentIds } from '@/domain/paymentEditing';
import { sumPayments } from '@/domain/payments';
import type { Payment } from '@/domain/records';
import { getSupplierName } from '@/domain/suppliers';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';

import { PaymentRow } from './PaymentRow';

interface PaymentListProps extends Pick<GroupedListProps<Payment>, 'header' | 'emptyState'> {
  /** Newest first. */
  payments: readonly Payment[];
}

export function PaymentList({ payments, ...listProps }: PaymentListProps) {
  const { t } = useTranslation();
  const { formatMoney, formatMonth } = useFormatter();
  const household = useHousehold();
  const duplicateIds = useMemo(
    () => findDuplicatePaymentIds(household.payments),
    [household.payments],
  );

  function renderMonthHeader(month: Month) {
    const amount = formatMoney(sumPayments(payments.filter(({ date }) => date.startsWith(month))));
    return <SectionHeader title={formatMonth(month)} detail={t('payments.paid', { amount })} />;
  }

  return (
    <GroupedList
      items={payments}
      getGroupKey={(payment) => getMonth(payment.date)}
      renderGroupHeader={renderMonthHeader}
      renderRow={(payment) => (
        <PaymentRow
          payment={payment}
          isDuplicate={duplicateIds.has(payment.id)}
          supplierName={getSupplierName(household, payment.supplierId)}
        />
      )}
      refreshControl={<SyncRefreshControl />}
      {...listProps}
    />
  );
}
