import { useTranslation } from 'react-i18next';

import { openPaymentEditor } from '@/components/navigation/links';
import { SyncMarker } from '@/components/sync/SyncMarker';
import { Row } from '@/components/ui/Row';
import { RowNote } from '@/components/ui/RowNote';
import { RowValue } from '@/components/ui/RowValue';
import { Tile } from '@/components/ui/Tile';
import { paymentMethodTiles } from '@/constants/icons';
import { getPaymentPeriod } from '@/domain/payments';
import type { Payment } from '@/domain/records';
import { useFormatter } from '@/hooks/useFormatter';

interface PaymentRowProps {
  payment: Payment;
  supplierName: string;
}

export function PaymentRow({ payment, supplierName }: PaymentRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatPeriod } = useFormatter();
  const method = t(`payments.methods.${payment.method}`);
  const period = getPaymentPeriod(payment);
  const caption = period ? t('payments.forPeriod', { period: formatPeriod(period) }) : undefined;

  return (
    <Row
      leading={<Tile {...paymentMethodTiles[payment.method]} />}
      title={supplierName}
      subtitle={`${formatDate(payment.date)} · ${method}`}
      trailing={<RowValue value={formatMoney(payment.amountMinor)} caption={caption} />}
      onPress={() => openPaymentEditor({ id: payment.id })}
    >
      <RowNote note={payment.note} />
      <SyncMarker syncState={payment.syncState} />
    </Row>
  );
}
