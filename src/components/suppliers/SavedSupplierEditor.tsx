import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMissedDaysOffer } from '@/components/fill/useMissedDaysOffer';
import { getRateMinor } from '@/domain/rates';
import type { Supplier, SupplierData } from '@/domain/records';
import {
  changesExpectedDeliveries,
  restoreSupplier,
  updateSupplier,
  type SupplierDetails,
  type SupplierSchedule,
} from '@/domain/supplierEditing';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import { useSaveSupplier } from '@/hooks/useSuppliers';
import { useToday } from '@/hooks/useToday';
import { useWriteFeedback } from '@/hooks/useWriteFeedback';

import { ArchiveSection } from './ArchiveSection';
import { RateChangeSheet } from './RateChangeSheet';
import { RateHistory } from './RateHistory';
import { SupplierFormScreen } from './SupplierFormScreen';
import { useSupplierDetailsForm } from './useSupplierDetailsForm';
import { useSupplierScheduleForm } from './useSupplierScheduleForm';

interface PendingRateEdit {
  rateMinor: number;
  updatedSupplier: SupplierData;
}

export function SavedSupplierEditor({ supplier }: { supplier: Supplier }) {
  const { t } = useTranslation();
  const { formatMoneyInput } = useFormatter();
  const today = useToday();
  const currentRateMinor = getRateMinor(supplier, useHousehold().rateChanges, today);
  const saveSupplier = useSaveSupplier();
  const reportWrite = useWriteFeedback();
  const { offerMissedDays, missedDaysSheet } = useMissedDaysOffer(supplier.id);
  const [rateEdit, setRateEdit] = useState<PendingRateEdit>();
  const detailsForm = useSupplierDetailsForm({ ...supplier, ratePerLitreMinor: currentRateMinor });
  const scheduleForm = useSupplierScheduleForm(supplier);
  const { confirmDiscard, closeWithoutPrompt } = useDiscardGuard(
    detailsForm.formState.isDirty || scheduleForm.formState.isDirty,
  );

  // Removing a rate change from the history below can change the current rate.
  const currentRateText = formatMoneyInput(currentRateMinor);
  const { resetField } = detailsForm;
  useEffect(() => {
    resetField('ratePerLitreMinor', { defaultValue: currentRateText });
  }, [currentRateText, resetField]);

  async function saveAndClose(updatedSupplier: SupplierData, message: string) {
    if (
      await reportWrite(
        saveSupplier.mutateAsync({ id: supplier.id, supplier: updatedSupplier }),
        message,
      )
    ) {
      closeWithoutPrompt();
    }
  }

  async function submitSupplier(details: SupplierDetails, schedule: SupplierSchedule) {
    if (changesExpectedDeliveries(supplier, schedule) && !(await offerMissedDays())) {
      return;
    }
    const updatedSupplier = updateSupplier(supplier, details, schedule, today);
    if (details.ratePerLitreMinor === currentRateMinor) {
      await saveAndClose(updatedSupplier, t('suppliers.saved'));
    } else {
      setRateEdit({ rateMinor: details.ratePerLitreMinor, updatedSupplier });
    }
  }

  async function toggleArchived() {
    if (!(await confirmDiscard())) {
      return;
    }
    const { name } = supplier;
    if (!supplier.active) {
      await saveAndClose(restoreSupplier(supplier, today), t('suppliers.restored', { name }));
    } else if (await offerMissedDays()) {
      await saveAndClose({ ...supplier, active: false }, t('suppliers.archivedToast', { name }));
    }
  }

  return (
    <SupplierFormScreen
      title={supplier.name}
      detailsForm={detailsForm}
      scheduleForm={scheduleForm}
      onSubmit={submitSupplier}
    >
      <RateHistory supplier={supplier} />
      <ArchiveSection isActive={supplier.active} onPress={toggleArchived} />
      {missedDaysSheet}
      {rateEdit && (
        <RateChangeSheet
          supplierId={supplier.id}
          previousRateMinor={currentRateMinor}
          rateMinor={rateEdit.rateMinor}
          onSaved={() => saveAndClose(rateEdit.updatedSupplier, t('rates.changed'))}
          onClose={() => setRateEdit(undefined)}
        />
      )}
    </SupplierFormScreen>
  );
}
