import { useLocales } from 'expo-localization';
import { createContext, useMemo, type ReactNode } from 'react';

import { useLanguage } from '@/hooks/useLanguage';
import { useToday } from '@/hooks/useToday';
import { i18n } from '@/i18n';
import { createDateFormatter, type DateFormatter } from '@/i18n/dateFormatter';
import { createNumberFormatter, type NumberFormatter } from '@/i18n/numberFormatter';

export type Formatter = DateFormatter & NumberFormatter;

export const FormatterContext = createContext<Formatter | null>(null);

interface FormatterProviderProps {
  currency: string;
  children: ReactNode;
}

/** Shares one formatter, because constructing an `Intl.NumberFormat` is slow on Hermes. */
export function FormatterProvider({ currency, children }: FormatterProviderProps) {
  const language = useLanguage();
  const [{ regionCode }] = useLocales();
  const today = useToday();

  const formatter = useMemo(() => {
    const t = i18n.getFixedT(language);
    const locale = regionCode ? `${language}-${regionCode}` : language;
    return {
      ...createDateFormatter(t, language, today),
      ...createNumberFormatter(t, locale, currency),
    };
  }, [currency, language, regionCode, today]);

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
