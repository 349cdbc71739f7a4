import { defineConfig } from '@playwright/test';

import { LANGUAGES } from '@/i18n/languages';

import baseConfig from './playwright.config';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default defineConfig(baseConfig, {
  testDir: 'e2e/screenshots',
  testIgnore: [],
  timeout: 300_000,
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: LANGUAGES.flatMap((language) =>
    VIEWPORTS.map((viewport) => ({
      name: `${language}-${viewport.width}`,
      use: { locale: `${language}-IN`, viewport },
    })),
  ),
});
