import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { SupplierScheduleFields } from '@/components/suppliers/SupplierScheduleFields';
import { useSupplierScheduleForm } from '@/components/suppliers/useSupplierScheduleForm';
import { Button } from '@/components/ui/Button';
import { updateOnboardingDraft, useOnboardingStore } from '@/stores/onboardingStore';

import { StepScreen } from './StepScreen';

export function ScheduleStep() {
  const { t } = useTranslation();
  const draft = useOnboardingStore();
  const form = useSupplierScheduleForm(draft.schedule, draft.scheduleInput);
  const submitStep = form.handleSubmit((schedule) =>
    updateOnboardingDraft({ schedule, stepIndex: 2 }),
  );

  useEffect(() => {
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => updateOnboardingDraft({ scheduleInput: { ...values } }),
    });
  }, [form]);

  return (
    <StepScreen
      title={t('onboarding.schedule.title')}
      message={t('onboarding.schedule.message')}
      footer={<Button label={t('common.continue')} onPress={submitStep} />}
    >
      <SupplierScheduleFields form={form} rateText={draft.detailsInput?.ratePerLitreMinor ?? ''} />
    </StepScreen>
  );
}
