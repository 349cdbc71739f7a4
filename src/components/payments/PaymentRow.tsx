import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { openPaymentEditor } from '@/components/navigation/links';
import { SyncMarker } from '@/components/sync/SyncMarker';
import { IconLabel } from '@/components/ui/IconLabel';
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
  isDuplicate?: boolean;
}

export const PaymentRow = memo(function PaymentRow({
  payment,
  supplierName,
  isDuplicate = false,
}: PaymentRowProps) {
  const { t } = useTranslation();
  const { formatShortDate, formatMoney, formatPeriod } = useFormatter();
  const method = t(`payments.methods.${payment.method}`);
  const period = getPaymentPeriod(payment);
  const caption = period ? t('payments.forPeriod', { period: formatPeriod(period) }) : undefined;

  return (
    <Row
      leading={<Tile {...paymentMethodTiles[payment.method]} />}
      title={supplierName}
      subtitle={`${formatShortDate(payment.date)} · ${method}`}
      trailing={<RowValue value={formatMoney(payment.amountMinor)} caption={caption} />}
      onPress={() => openPaymentEditor({ id: payment.id })}
    >
      {isDuplicate && (
        <IconLabel icon="copy-outline" color="warning" label={t('payments.repeated')} />
      )}
      <RowNote note={payment.note} />
      <SyncMarker syncState={payment.syncState} />
    </Row>
  );
});
