import { router } from 'expo-router';

import { CurrencyPicker } from '@/components/settings/CurrencyPicker';
import { useFormatter } from '@/hooks/useFormatter';
import { updateOnboardingDraft } from '@/stores/onboardingStore';

export default function OnboardingCurrencyScreen() {
  const { currency: currentCurrency } = useFormatter();

  function selectCurrency(currency: string) {
    updateOnboardingDraft({ currency });
    router.back();
  }

  return <CurrencyPicker value={currentCurrency} onSelect={selectCurrency} />;
}
