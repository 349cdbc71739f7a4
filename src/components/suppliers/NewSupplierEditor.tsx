import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createSupplier,
  NEW_SUPPLIER_DETAILS,
  NEW_SUPPLIER_SCHEDULE,
  type SupplierDetails,
  type SupplierSchedule,
} from '@/domain/supplierEditing';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSaveSupplier } from '@/hooks/useSuppliers';
import { useWriteFeedback } from '@/hooks/useWriteFeedback';
import { createId } from '@/services/device/ids';

import { SupplierFormScreen } from './SupplierFormScreen';
import { useSupplierDetailsForm } from './useSupplierDetailsForm';
import { useSupplierScheduleForm } from './useSupplierScheduleForm';

export function NewSupplierEditor() {
  const { t } = useTranslation();
  const saveSupplier = useSaveSupplier();
  const reportWrite = useWriteFeedback();
  const [id] = useState(createId);
  const detailsForm = useSupplierDetailsForm(NEW_SUPPLIER_DETAILS);
  const scheduleForm = useSupplierScheduleForm(NEW_SUPPLIER_SCHEDULE);
  const { closeWithoutPrompt } = useDiscardGuard(
    detailsForm.formState.isDirty || scheduleForm.formState.isDirty,
  );

  async function submitSupplier(details: SupplierDetails, schedule: SupplierSchedule) {
    const supplier = createSupplier(details, schedule, new Date());
    if (await reportWrite(saveSupplier.mutateAsync({ id, supplier }), t('suppliers.saved'))) {
      closeWithoutPrompt();
    }
  }

  return (
    <SupplierFormScreen
      title={t('suppliers.add')}
      detailsForm={detailsForm}
      scheduleForm={scheduleForm}
      onSubmit={submitSupplier}
    />
  );
}
