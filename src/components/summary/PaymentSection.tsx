import { useTranslation } from 'react-i18next';

import { PaymentRow } from '@/components/payments/PaymentRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Payment } from '@/domain/records';
import { getSupplierName } from '@/domain/suppliers';
import { useHousehold } from '@/hooks/useHousehold';

export function PaymentSection({ payments }: { payments: readonly Payment[] }) {
  const { t } = useTranslation();
  const household = useHousehold();

  return (
    <>
      <SectionHeader title={t('payments.title')} />
      <RowGroup>
        {payments.map((payment) => (
          <PaymentRow
            key={payment.id}
            payment={payment}
            supplierName={getSupplierName(household, payment.supplierId)}
          />
        ))}
        {payments.length === 0 && (
          <Row title={t('summary.noPayments')} titleVariant="body" titleColor="textMuted" />
        )}
      </RowGroup>
    </>
  );
}
