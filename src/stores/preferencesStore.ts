import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/i18n/languages';

export type AppearancePreference = 'system' | 'light' | 'dark';
export type LanguagePreference = 'system' | Language;

interface PreferencesState {
  appearance: AppearancePreference;
  language: LanguagePreference;
}

/** The choices that stay on this device, also after a sign-out. */
export const usePreferencesStore = create<PreferencesState>()(
  persist((): PreferencesState => ({ appearance: 'system', language: 'system' }), {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    // `useStartupResources` hydrates the store, and holds the splash screen until it has.
    skipHydration: true,
  }),
);

export function setAppearancePreference(appearance: AppearancePreference): void {
  usePreferencesStore.setState({ appearance });
}

export function setLanguagePreference(language: LanguagePreference): void {
  usePreferencesStore.setState({ language });
}
