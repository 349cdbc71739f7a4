import { test as base, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n } from '@/i18n';

import { captureScreen } from './captureScreen';
import { TODAY } from './factories';
import { Phone } from './Phone';

interface Fixtures {
  /** The ISO 8601 instant at which each phone's clock starts. Set it with `test.use`. */
  now: string;
  /** The phone that displays the built-in `page`. */
  phone: Phone;
  secondPhone: Phone;
  /** Translates into the language of the project's `locale`. */
  t: TFunction;
  captureScreen(name: string): Promise<void>;
}

async function providePhone(page: Page, now: string, provide: (phone: Phone) => Promise<void>) {
  const phone = new Phone(page);
  await phone.initialize(now);
  await provide(phone);
  // React reports an error that an error boundary caught only to the console.
  await base.info().attach('console errors', { body: phone.consoleErrors.join('\n') });
  expect(phone.uncaughtErrors, 'uncaught errors in the app').toEqual([]);
}

// Playwright's `use` parameter is named `provide`, because ESLint reads `use` as React's hook.
export const test = base.extend<Fixtures>({
  now: [`${TODAY}T07:12+05:30`, { option: true }],
  phone: ({ page, now }, provide) => providePhone(page, now, provide),
  secondPhone: async ({ browser, now }, provide) => {
    const context = await browser.newContext();
    await providePhone(await context.newPage(), now, provide);
    await context.close();
  },
  t: ({ locale }, provide) => provide(i18n.getFixedT(new Intl.Locale(locale ?? 'en').language)),
  captureScreen: ({ page }, provide) => provide((name) => captureScreen(page, name)),
});

export { expect };
