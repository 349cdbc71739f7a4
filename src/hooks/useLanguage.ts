import { useLocales } from 'expo-localization';

import { selectLanguage, type Language } from '@/i18n/languages';
import { usePreferencesStore } from '@/stores/preferencesStore';

export function useLanguage(): Language {
  const preference = usePreferencesStore((state) => state.language);
  const deviceLanguageCodes = useLocales().map((locale) => locale.languageCode);
  return preference === 'system' ? selectLanguage(deviceLanguageCodes) : preference;
}
