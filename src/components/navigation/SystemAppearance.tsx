import { NavigationBar } from 'expo-navigation-bar';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/hooks/useTheme';
import { usePreferencesStore } from '@/stores/preferencesStore';

/** Applies the theme to the system bars, native dialogs and the views behind a transition. */
export function SystemAppearance({ children }: { children: ReactNode }) {
  const services = useServices();
  const { colors, colorScheme } = useTheme();
  const appearance = usePreferencesStore((state) => state.appearance);
  const isDark = colorScheme === 'dark';

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  useEffect(() => {
    services.setNativeColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance, services]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <NavigationBar style="auto" />
      {children}
    </ThemeProvider>
  );
}
