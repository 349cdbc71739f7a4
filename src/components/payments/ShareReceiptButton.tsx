import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { computeBalanceMinor } from '@/domain/balance';
import { getPaymentPeriod } from '@/domain/payments';
import type { PaymentData, Supplier } from '@/domain/records';
import { findSupplier } from '@/domain/suppliers';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import { useShareText } from '@/hooks/useShareText';
import { useToday } from '@/hooks/useToday';

export function ShareReceiptButton({ payment }: { payment: PaymentData }) {
  const { t } = useTranslation();
  const { formatBalance, formatFullDate, formatMoney, formatPeriod } = useFormatter();
  const household = useHousehold();
  const today = useToday();
  const shareText = useShareText();
  const supplier = findSupplier(household, payment.supplierId);

  /** Leaves out the note, which is private to the household. */
  function formatReceipt(payee: Supplier): string {
    const period = getPaymentPeriod(payment);
    const method = t(`payments.methods.${payment.method}`);
    const balance = formatBalance(computeBalanceMinor(household, payee));
    const lines = [
      t('payments.receipt.title', { amount: formatMoney(payment.amountMinor), name: payee.name }),
      `${formatFullDate(payment.date)} · ${method}`,
      period && t('payments.receipt.period', { period: formatPeriod(period) }),
      t('payments.receipt.balance', { date: formatFullDate(today), balance }),
    ];
    return lines.filter(Boolean).join('\n');
  }

  return (
    supplier && (
      <Button
        variant="tinted"
        icon="share-outline"
        label={t('payments.receipt.share')}
        onPress={() => shareText(formatReceipt(supplier))}
      />
    )
  );
}
