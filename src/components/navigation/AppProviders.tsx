import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { DataProvider } from '@/contexts/DataContext';
import { FormatterProvider } from '@/contexts/FormatterContext';
import { useServices } from '@/contexts/ServicesContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useCurrency } from '@/hooks/useHousehold';
import { useTheme } from '@/hooks/useTheme';
import { useToastLifecycle } from '@/hooks/useToastLifecycle';
import { i18n } from '@/i18n';
import { usePreferencesStore } from '@/stores/preferencesStore';

/** Applies the language, appearance and currency to the parts that are configured imperatively. */
function PreferencesProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const { colorScheme, language } = useTheme();
  const appearance = usePreferencesStore((state) => state.appearance);
  const currency = useCurrency();

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => {
    services.setNativeColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance, services]);

  return (
    <FormatterProvider currency={currency}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </FormatterProvider>
  );
}

export function AppProviders({ children }: { children: ReactNode }) {
  useToastLifecycle();

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <DataProvider>
            <PreferencesProvider>{children}</PreferencesProvider>
          </DataProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
