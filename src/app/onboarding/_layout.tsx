import { useLocales } from 'expo-localization';
import { Stack } from 'expo-router';

import { useStackProps } from '@/components/navigation/useStackProps';
import { FormatterProvider } from '@/contexts/FormatterContext';
import { suggestCurrency } from '@/domain/currency';
import { useOnboardingStore } from '@/stores/onboardingStore';

export const unstable_settings = { anchor: 'index' };

export default function OnboardingLayout() {
  const [{ currencyCode }] = useLocales();
  const chosenCurrency = useOnboardingStore((draft) => draft.currency);

  return (
    <FormatterProvider currency={chosenCurrency ?? suggestCurrency(currencyCode)}>
      <Stack {...useStackProps()} />
    </FormatterProvider>
  );
}
