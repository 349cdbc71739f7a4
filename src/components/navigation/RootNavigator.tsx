import { Stack } from 'expo-router';

import { useAppPhase } from '@/hooks/useAppPhase';
import { useReminderScheduling } from '@/hooks/useReminders';

import { StartupSkeleton } from './StartupSkeleton';
import { useStackProps } from './useStackProps';

/** A component of its own, so that a change of the records does not render the navigator. */
function ReminderScheduler() {
  useReminderScheduling();
  return null;
}

/** Each phase exposes only its own routes, so a change of phase navigates by itself. */
export function RootNavigator() {
  const phase = useAppPhase();
  const stackProps = useStackProps();

  if (phase === 'starting') {
    return <StartupSkeleton />;
  }
  return (
    <>
      <ReminderScheduler />
      <Stack {...stackProps}>
        <Stack.Protected guard={phase === 'ready'}>
          <Stack.Screen name="(household)" />
        </Stack.Protected>
        <Stack.Protected guard={phase === 'signedOut'}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
        <Stack.Protected guard={phase === 'downloading'}>
          <Stack.Screen name="download" />
        </Stack.Protected>
        <Stack.Protected guard={phase === 'onboarding'}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </>
  );
}
