import { createContext, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors, lightColors, type Colors } from '@/constants/colors';
import { useLanguage } from '@/hooks/useLanguage';
import type { Language } from '@/i18n/languages';
import { usePreferencesStore } from '@/stores/preferencesStore';

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Colors;
  /** Selects the typeface. */
  language: Language;
}

export const ThemeContext = createContext<Theme>({
  colorScheme: 'light',
  colors: lightColors,
  language: 'en',
});

export function ThemeProvider({ children }: { children: ReactNode }) {
  const appearance = usePreferencesStore((state) => state.appearance);
  const systemColorScheme = useColorScheme();
  const language = useLanguage();
  const isDark = (appearance === 'system' ? systemColorScheme : appearance) === 'dark';

  const theme = useMemo<Theme>(
    () => ({
      colorScheme: isDark ? 'dark' : 'light',
      colors: isDark ? darkColors : lightColors,
      language,
    }),
    [isDark, language],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
