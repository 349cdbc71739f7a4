import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { LocalTime } from '@/domain/dates';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import {
  NEW_SUPPLIER_DETAILS,
  NEW_SUPPLIER_SCHEDULE,
  type SupplierDetails,
  type SupplierDetailsInput,
  type SupplierSchedule,
  type SupplierScheduleInput,
} from '@/domain/supplierEditing';
import { createId } from '@/services/device/ids';

export const ONBOARDING_STEP_COUNT = 3;

interface OnboardingDraft {
  stepIndex: number;
  /** Part of the draft, so that finishing again after an interruption saves the same supplier. */
  supplierId: string;
  /** Undefined until the user chooses one. */
  currency?: string;
  /** The fields as typed, valid or not. */
  detailsInput?: SupplierDetailsInput;
  scheduleInput?: SupplierScheduleInput;
  /** The results of the completed steps. */
  details: SupplierDetails;
  schedule: SupplierSchedule;
  reminderTime: LocalTime;
}

function createDraft(): OnboardingDraft {
  return {
    stepIndex: 0,
    supplierId: createId(),
    details: NEW_SUPPLIER_DETAILS,
    schedule: NEW_SUPPLIER_SCHEDULE,
    reminderTime: DEFAULT_SETTINGS.reminder.morningTime,
  };
}

/** Persisted, so that onboarding resumes after a restart. `useStartupResources` hydrates it. */
export const useOnboardingStore = create<OnboardingDraft>()(
  persist(createDraft, {
    name: 'onboardingDraft',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function updateOnboardingDraft(changes: Partial<OnboardingDraft>): void {
  useOnboardingStore.setState(changes);
}

export function clearOnboardingDraft(): void {
  useOnboardingStore.setState(createDraft(), true);
}
