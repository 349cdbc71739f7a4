import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { fontSources } from '@/constants/typography';
import { useOnboardingStore } from '@/stores/onboardingStore';
import { usePreferencesStore } from '@/stores/preferencesStore';

/** Loads the fonts and persisted stores, then hides the splash screen. Returns true once it has. */
export function useStartupResources(): boolean {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    // After a failure the app still opens, with the system font or a store's initial state.
    const resources = [
      loadFonts(fontSources),
      usePreferencesStore.persist.rehydrate(),
      useOnboardingStore.persist.rehydrate(),
    ];
    void Promise.allSettled(resources).then(() => setIsLoaded(true));
  }, []);

  useEffect(() => {
    if (isLoaded) {
      SplashScreen.hide();
    }
  }, [isLoaded]);

  return isLoaded;
}
