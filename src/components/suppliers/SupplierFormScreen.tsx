import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackScreen } from '@/components/ui/StackScreen';
import type { SupplierDetails, SupplierSchedule } from '@/domain/supplierEditing';

import { SupplierDetailsFields } from './SupplierDetailsFields';
import { SupplierScheduleFields } from './SupplierScheduleFields';
import type { SupplierDetailsForm } from './useSupplierDetailsForm';
import type { SupplierScheduleForm } from './useSupplierScheduleForm';

interface SupplierFormScreenProps {
  title: string;
  detailsForm: SupplierDetailsForm;
  scheduleForm: SupplierScheduleForm;
  onSubmit: (details: SupplierDetails, schedule: SupplierSchedule) => Promise<void>;
  /** Shown under the fields. */
  children?: ReactNode;
}

export function SupplierFormScreen({
  title,
  detailsForm,
  scheduleForm,
  onSubmit,
  children,
}: SupplierFormScreenProps) {
  const { t } = useTranslation();
  const rateText = useWatch({ control: detailsForm.control, name: 'ratePerLitreMinor' });

  function submitSchedule(details: SupplierDetails) {
    return scheduleForm.handleSubmit((schedule) => onSubmit(details, schedule))();
  }

  return (
    <StackScreen
      title={title}
      footer={
        <Button label={t('suppliers.save')} onPress={detailsForm.handleSubmit(submitSchedule)} />
      }
    >
      <ScrollContent>
        <SupplierDetailsFields form={detailsForm} />
        <SectionHeader title={t('suppliers.usualDelivery')} />
        <SupplierScheduleFields form={scheduleForm} rateText={rateText} />
        {children}
      </ScrollContent>
    </StackScreen>
  );
}
