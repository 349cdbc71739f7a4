import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChipSelect } from '@/components/ui/ChipSelect';
import { DateRangeRow } from '@/components/ui/DateRangeRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { PAYMENT_METHODS } from '@/domain/payments';
import { countActiveFilters, type PaymentFilter } from '@/domain/paymentSearch';
import { useHousehold } from '@/hooks/useHousehold';
import { useSupplierFilterOptions } from '@/hooks/useSupplierOptions';

export interface PaymentFilterSheetProps {
  filter: PaymentFilter;
  onChange: (filter: PaymentFilter) => void;
  onClose: () => void;
}

export function PaymentFilterSheet({ filter, onChange, onClose }: PaymentFilterSheetProps) {
  const { t } = useTranslation();
  const { suppliers } = useHousehold();
  const supplierOptions = useSupplierFilterOptions();
  const methodOptions = [
    { value: undefined, label: t('payments.filter.anyMethod') },
    ...PAYMENT_METHODS.map((value) => ({ value, label: t(`payments.methods.${value}`) })),
  ];

  return (
    <Sheet title={t('payments.filter.title')} onClose={onClose}>
      {suppliers.length > 1 && (
        <>
          <SectionHeader title={t('common.supplier')} />
          <ChipSelect
            options={supplierOptions}
            value={filter.supplierId}
            onChange={(supplierId) => onChange({ ...filter, supplierId })}
          />
        </>
      )}
      <SectionHeader title={t('payments.method')} />
      <ChipSelect
        options={methodOptions}
        value={filter.method}
        onChange={(method) => onChange({ ...filter, method })}
      />
      <RowGroup>
        <DateRangeRow
          title={t('payments.date')}
          placeholder={t('payments.filter.anyDate')}
          value={filter.range ?? null}
          onChange={(range) => onChange({ ...filter, range })}
          onClear={() => onChange({ ...filter, range: undefined })}
        />
      </RowGroup>
      <Button label={t('payments.filter.show')} onPress={onClose} />
      <Button
        variant="text"
        label={t('payments.filter.clear')}
        disabled={countActiveFilters(filter) === 0}
        onPress={() => onChange({})}
      />
    </Sheet>
  );
}
