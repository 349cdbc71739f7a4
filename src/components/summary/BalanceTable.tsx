import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { RowValue } from '@/components/ui/RowValue';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { isListedBalance } from '@/domain/balance';
import { getPaymentPeriod } from '@/domain/payments';
import type { Payment } from '@/domain/records';
import type { PeriodSummary } from '@/domain/summary';
import { getSupplierName } from '@/domain/suppliers';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';

export function BalanceTable({ summary }: { summary: PeriodSummary }) {
  const { t } = useTranslation();
  const { formatBalance, formatDate, formatMoney, formatMoneyChange, formatPeriod } =
    useFormatter();
  const household = useHousehold();

  const supplierBalances = summary.closingBalances.filter(isListedBalance);
  // A total of several suppliers nets advances against dues, so it is neither due nor settled.
  const formatTotal = supplierBalances.length > 1 ? formatMoney : formatBalance;
  const lines = [
    { label: t('summary.openingBalance'), value: formatTotal(summary.openingBalanceMinor) },
    { label: t('summary.milk'), value: formatMoneyChange(summary.totalMinor) },
    { label: t('summary.paid'), value: formatMoneyChange(-summary.paidMinor) },
  ];

  function describeLaterPayment(payment: Payment): string {
    return t('summary.laterPayment', {
      amount: formatMoney(payment.amountMinor),
      name: getSupplierName(household, payment.supplierId),
      date: formatDate(payment.date),
      period: formatPeriod(getPaymentPeriod(payment) ?? summary.range),
    });
  }

  return (
    <>
      <RowGroup>
        {lines.map(({ label, value }) => (
          <Row
            key={label}
            title={label}
            titleVariant="body"
            titleColor="textMuted"
            trailing={<RowValue value={value} />}
          />
        ))}
        <>
          <Row
            title={t('summary.closingBalance')}
            titleVariant="title"
            trailing={<RowValue variant="title" value={formatTotal(summary.closingBalanceMinor)} />}
          />
          {supplierBalances.length > 1 && (
            <View style={styles.suppliers}>
              {supplierBalances.map(({ supplier, balanceMinor }) => (
                <View key={supplier.id} accessible style={styles.supplier}>
                  <Text variant="caption" color="textMuted" style={styles.name}>
                    {supplier.name}
                  </Text>
                  <Text variant="captionStrong" color="textMuted">
                    {formatBalance(balanceMinor)}
                  </Text>
                </View>
              ))}
            </View>
          )}
        </>
      </RowGroup>
      {summary.laterPayments.length > 0 && (
        <Notice
          tone="success"
          icon="checkmark-circle-outline"
          message={summary.laterPayments.map(describeLaterPayment).join('\n')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  suppliers: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg - spacing.xxs,
    paddingBottom: spacing.md,
  },
  supplier: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
});
