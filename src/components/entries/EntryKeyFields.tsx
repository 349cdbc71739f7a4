import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SupplierSelectRow } from '@/components/suppliers/SupplierSelectRow';
import { DateRow } from '@/components/ui/DateRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SelectRow } from '@/components/ui/SelectRow';
import { sessionTiles } from '@/constants/icons';
import type { Session } from '@/domain/records';
import { getUsualQtyMl, SESSIONS } from '@/domain/schedule';
import { findSupplier } from '@/domain/suppliers';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import { useToday } from '@/hooks/useToday';

import type { EntryForm } from './useEntryForm';

interface EntryKeyFieldsProps {
  form: EntryForm;
  isNew: boolean;
}

export function EntryKeyFields({ form, isNew }: EntryKeyFieldsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const household = useHousehold();
  const today = useToday();
  const { control } = form;
  const { field: supplierField } = useController({ control, name: 'supplierId' });
  const { field: sessionField } = useController({ control, name: 'session' });
  const { field: dateField, fieldState: dateState } = useController({ control, name: 'date' });

  /** A new entry follows the usual quantity until the user has set one. */
  function selectDelivery(supplierId: string, session: Session) {
    supplierField.onChange(supplierId);
    sessionField.onChange(session);
    const supplier = findSupplier(household, supplierId);
    if (isNew && supplier && !form.getFieldState('qtyMl').isDirty) {
      form.resetField('qtyMl', { defaultValue: formatNumber(getUsualQtyMl(supplier, session)) });
    }
  }

  return (
    <RowGroup>
      {household.suppliers.length > 1 && (
        <SupplierSelectRow
          value={supplierField.value}
          onChange={(supplierId) => selectDelivery(supplierId, sessionField.value)}
        />
      )}
      <DateRow
        title={t('common.date')}
        value={dateField.value}
        maxDate={today}
        error={dateState.error?.message}
        onChange={dateField.onChange}
      />
      <SelectRow
        icon={`${sessionTiles[sessionField.value].icon}-outline`}
        title={t('entries.session')}
        options={SESSIONS.map((value) => ({ value, label: t(`common.sessions.${value}`) }))}
        value={sessionField.value}
        onChange={(session) => selectDelivery(supplierField.value, session)}
      />
    </RowGroup>
  );
}
