import { useTranslation } from 'react-i18next';

import type { OptionSheetProps } from '@/components/ui/OptionSheet';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/languages';
import {
  setLanguagePreference,
  usePreferencesStore,
  type LanguagePreference,
} from '@/stores/preferencesStore';

/** Returns the props of a picker for the app's language. */
export function useLanguageSelect(): Omit<OptionSheetProps<LanguagePreference>, 'onClose'> {
  const { t } = useTranslation();

  return {
    title: t('settings.language'),
    options: [
      { value: 'system', label: t('settings.system') },
      ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
    ],
    value: usePreferencesStore((state) => state.language),
    onChange: setLanguagePreference,
  };
}
