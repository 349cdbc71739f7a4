import { Stack } from 'expo-router';
import { useEffect } from 'react';

import { useStackProps } from '@/components/navigation/useStackProps';
import { resolveConfirmation } from '@/stores/confirmationStore';
import { clearOnboardingDraft } from '@/stores/onboardingStore';
import { hideToast } from '@/stores/toastStore';

export const unstable_settings = { anchor: 'sign-in' };

export default function AuthLayout() {
  // Nothing of the previous account may carry over to the next.
  useEffect(() => {
    clearOnboardingDraft();
    hideToast();
    resolveConfirmation(false);
  }, []);

  return <Stack {...useStackProps()} />;
}
