import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMissedDaysOffer } from '@/components/fill/useMissedDaysOffer';
import { getRateMinor } from '@/domain/rates';
import type { Supplier } from '@/domain/records';
import {
  getRestoreChanges,
  getSupplierChanges,
  type SupplierChanges,
  type SupplierDetails,
  type SupplierSchedule,
} from '@/domain/supplierEditing';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useHousehold } from '@/hooks/useHousehold';
import { useSaveRateChange } from '@/hooks/useRateChanges';
import { useSaveSupplier } from '@/hooks/useSuppliers';
import { useToday } from '@/hooks/useToday';
import type { UndoToken } from '@/hooks/useUndo';
import { useWriteFeedback } from '@/hooks/useWriteFeedback';

import { ArchiveSection } from './ArchiveSection';
import { RateChangeSheet } from './RateChangeSheet';
import { RateHistory } from './RateHistory';
import { SupplierFormScreen } from './SupplierFormScreen';
import { useSupplierDetailsForm } from './useSupplierDetailsForm';
import { useSupplierScheduleForm } from './useSupplierScheduleForm';

interface PendingRateEdit {
  rateMinor: number;
  supplierChanges: SupplierChanges;
}

export function SavedSupplierEditor({ supplier }: { supplier: Supplier }) {
  const { t } = useTranslation();
  const today = useToday();
  const currentRateMinor = getRateMinor(supplier, useHousehold().rateChanges, today);
  const saveSupplier = useSaveSupplier();
  const saveRateChange = useSaveRateChange();
  const reportWrite = useWriteFeedback();
  const { offerMissedDays, missedDaysSheet } = useMissedDaysOffer(supplier.id);
  const [rateEdit, setRateEdit] = useState<PendingRateEdit>();
  const detailsForm = useSupplierDetailsForm({ ...supplier, ratePerLitreMinor: currentRateMinor });
  const scheduleForm = useSupplierScheduleForm(supplier);
  const isScheduleEdited = scheduleForm.formState.isDirty;
  const { confirmDiscard, closeWithoutPrompt } = useDiscardGuard(
    detailsForm.formState.isDirty || isScheduleEdited,
  );

  // A sync can change the supplier while a handler awaits a sheet or a dialog.
  const latestSupplier = useRef(supplier);
  useEffect(() => {
    latestSupplier.current = supplier;
  }, [supplier]);

  /** One Undo reverts `changes` and `otherWrites`. */
  async function saveAndClose(
    changes: SupplierChanges,
    message: string,
    otherWrites: Promise<UndoToken>[] = [],
  ) {
    const writes = [...otherWrites];
    // Writing an unchanged supplier would overwrite another device's edit that is not pulled yet.
    if (Object.keys(changes).length > 0) {
      const updatedSupplier = { ...latestSupplier.current, ...changes };
      writes.push(saveSupplier.mutateAsync({ id: supplier.id, supplier: updatedSupplier }));
    }
    if (await reportWrite(Promise.all(writes), message)) {
      closeWithoutPrompt();
    }
  }

  async function submitSupplier(details: SupplierDetails, schedule: SupplierSchedule) {
    if (isScheduleEdited && !(await offerMissedDays())) {
      return;
    }
    const supplierChanges = getSupplierChanges(supplier, details, schedule, today);
    if (details.ratePerLitreMinor === currentRateMinor) {
      await saveAndClose(supplierChanges, t('suppliers.saved'));
    } else {
      setRateEdit({ rateMinor: details.ratePerLitreMinor, supplierChanges });
    }
  }

  async function toggleArchived() {
    if (!(await confirmDiscard())) {
      return;
    }
    const { name } = supplier;
    if (!supplier.active) {
      await saveAndClose(getRestoreChanges(today), t('suppliers.restored', { name }));
    } else if (await offerMissedDays()) {
      await saveAndClose({ active: false }, t('suppliers.archivedToast', { name }));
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
          supplier={supplier}
          rateMinor={rateEdit.rateMinor}
          onSubmit={(rateChange, repricedEntries) => {
            const rateWrite = saveRateChange.mutateAsync({ rateChange, repricedEntries });
            return saveAndClose(rateEdit.supplierChanges, t('rates.changed'), [rateWrite]);
          }}
          onClose={() => setRateEdit(undefined)}
        />
      )}
    </SupplierFormScreen>
  );
}
