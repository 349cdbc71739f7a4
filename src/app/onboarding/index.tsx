import { ReminderStep } from '@/components/onboarding/ReminderStep';
import { ScheduleStep } from '@/components/onboarding/ScheduleStep';
import { SupplierStep } from '@/components/onboarding/SupplierStep';
import { useOnboardingStore } from '@/stores/onboardingStore';

/** The step is state, not a route, so that it is restored with the rest of the draft. */
export default function OnboardingScreen() {
  const stepIndex = useOnboardingStore((draft) => draft.stepIndex);

  switch (stepIndex) {
    case 0:
      return <SupplierStep />;
    case 1:
      return <ScheduleStep />;
    default:
      return <ReminderStep />;
  }
}
