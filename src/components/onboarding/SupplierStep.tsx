import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { SupplierDetailsFields } from '@/components/suppliers/SupplierDetailsFields';
import { useSupplierDetailsForm } from '@/components/suppliers/useSupplierDetailsForm';
import { Button } from '@/components/ui/Button';
import { updateOnboardingDraft, useOnboardingStore } from '@/stores/onboardingStore';

import { CurrencyField } from './CurrencyField';
import { StepScreen } from './StepScreen';

export function SupplierStep() {
  const { t } = useTranslation();
  const draft = useOnboardingStore();
  const form = useSupplierDetailsForm(draft.details, draft.detailsInput);
  const submitStep = form.handleSubmit((details) =>
    updateOnboardingDraft({ details, stepIndex: 1 }),
  );

  useEffect(() => {
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => updateOnboardingDraft({ detailsInput: { ...values } }),
    });
  }, [form]);

  return (
    <StepScreen
      title={t('onboarding.supplier.title')}
      message={t('onboarding.supplier.message')}
      footer={<Button label={t('common.continue')} onPress={submitStep} />}
    >
      <SupplierDetailsFields form={form} currencyField={<CurrencyField />} />
    </StepScreen>
  );
}
