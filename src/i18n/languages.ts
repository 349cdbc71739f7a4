/** Each language's name in that language. */
export const LANGUAGE_NAMES = { en: 'English', hi: 'हिन्दी' };

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES: readonly Language[] = ['en', 'hi'];

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** Returns the first supported language among the device's `languageCodes`. */
export function selectLanguage(languageCodes: readonly (string | null)[]): Language {
  return languageCodes.find(isLanguage) ?? 'en';
}
