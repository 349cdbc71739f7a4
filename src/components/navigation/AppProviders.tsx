import { useLayoutEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { DataProvider } from '@/contexts/DataContext';
import { FormatterProvider } from '@/contexts/FormatterContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useCurrency } from '@/hooks/useHousehold';
import { useLanguage } from '@/hooks/useLanguage';
import { useToastLifecycle } from '@/hooks/useToastLifecycle';
import { i18n } from '@/i18n';

import { SystemAppearance } from './SystemAppearance';

function LocaleProvider({ children }: { children: ReactNode }) {
  const language = useLanguage();
  const currency = useCurrency();

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return <FormatterProvider currency={currency}>{children}</FormatterProvider>;
}

export function AppProviders({ children }: { children: ReactNode }) {
  useToastLifecycle();

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <SystemAppearance>
            <DataProvider>
              <LocaleProvider>{children}</LocaleProvider>
            </DataProvider>
          </SystemAppearance>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
