import { useTranslation } from 'react-i18next';

import { openEntryEditor } from '@/components/navigation/links';
import { SupplierTile } from '@/components/suppliers/SupplierTile';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { RowValue } from '@/components/ui/RowValue';
import { getIsoWeekday, type LocalDate } from '@/domain/dates';
import type { Supplier } from '@/domain/records';
import { useFormatter } from '@/hooks/useFormatter';

interface UnscheduledSupplierCardProps {
  supplier: Supplier;
  today: LocalDate;
}

export function UnscheduledSupplierCard({ supplier, today }: UnscheduledSupplierCardProps) {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();

  return (
    <RowGroup>
      <Row
        leading={<SupplierTile name={supplier.name} isMuted />}
        title={supplier.name}
        subtitle={t('today.notUsually', { weekday: formatWeekday(getIsoWeekday(today)) })}
        trailing={<RowValue value={t('common.add')} color="primary" />}
        onPress={() => openEntryEditor({ date: today, supplierId: supplier.id })}
      />
    </RowGroup>
  );
}
