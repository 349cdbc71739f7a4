import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SupplierSelectRow } from '@/components/suppliers/SupplierSelectRow';
import { DateRangeRow } from '@/components/ui/DateRangeRow';
import { DateRow } from '@/components/ui/DateRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { DateRange } from '@/domain/dates';
import { getLastMethod } from '@/domain/paymentEditing';
import { useHousehold } from '@/hooks/useHousehold';
import { useToday } from '@/hooks/useToday';

import type { PaymentForm } from './usePaymentForm';

interface PaymentDetailFieldsProps {
  form: PaymentForm;
  isNew: boolean;
}

export function PaymentDetailFields({ form, isNew }: PaymentDetailFieldsProps) {
  const { t } = useTranslation();
  const household = useHousehold();
  const today = useToday();
  const { control } = form;
  const { field: supplierField } = useController({ control, name: 'supplierId' });
  const { field: dateField, fieldState: dateState } = useController({ control, name: 'date' });
  const { field: periodField } = useController({ control, name: 'period' });

  /** A new payment follows the supplier's last method until the user has chosen one. */
  function selectSupplier(supplierId: string) {
    if (supplierId !== supplierField.value && form.getValues('suggestionDate')) {
      // They were suggested for the previous supplier.
      form.setValue('amountMinor', '');
      periodField.onChange(null);
    }
    supplierField.onChange(supplierId);
    if (isNew && !form.getFieldState('method').isDirty) {
      form.resetField('method', { defaultValue: getLastMethod(household, supplierId) });
    }
  }

  function selectPeriod(period: DateRange | null) {
    form.setValue('suggestionDate', null, { shouldDirty: true });
    periodField.onChange(period);
  }

  return (
    <RowGroup>
      {household.suppliers.length > 1 && (
        <SupplierSelectRow value={supplierField.value} onChange={selectSupplier} />
      )}
      <DateRow
        title={t('payments.date')}
        value={dateField.value}
        maxDate={today}
        error={dateState.error?.message}
        onChange={dateField.onChange}
      />
      <DateRangeRow
        icon="time-outline"
        title={t('payments.period')}
        placeholder={t('common.optional')}
        value={periodField.value}
        onChange={selectPeriod}
        onClear={() => selectPeriod(null)}
      />
    </RowGroup>
  );
}
