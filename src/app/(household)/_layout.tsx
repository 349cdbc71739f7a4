import { Stack } from 'expo-router';

import { useStackProps } from '@/components/navigation/useStackProps';
import { useReminderTaps } from '@/hooks/useReminders';

const MODAL_ROUTES = ['entry', 'log-days', 'payment', 'check-bill'];

/** Puts the tabs under a screen that a link opens, so that it has somewhere to return to. */
export const unstable_settings = { anchor: '(tabs)' };

export default function HouseholdLayout() {
  useReminderTaps();

  return (
    <Stack {...useStackProps()}>
      <Stack.Screen name="(tabs)" />
      {MODAL_ROUTES.map((name) => (
        <Stack.Screen key={name} name={name} options={{ presentation: 'modal' }} />
      ))}
    </Stack>
  );
}
