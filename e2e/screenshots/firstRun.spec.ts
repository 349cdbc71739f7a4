import { DEVICE_STATE_KEY } from '../../dev/browser/deviceState';
import { createAccount } from '../support/accounts';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { generateEmail } from '../support/mail';

test('Sign-in with a code', async ({ phone, page, t, captureScreen }) => {
  await phone.openApp();
  await page.getByLabel(t('auth.email')).fill(generateEmail());
  await captureScreen('sign-in');

  await phone.tapButton(t('settings.language'));
  await captureScreen('sign-in-language');
  await phone.selectOption(t('settings.system'));

  await phone.blockApi();
  await phone.tapButton(t('auth.sendCode'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('sign-in-offline');

  await phone.unblockApi();
  await phone.tapButton(t('auth.sendCode'));
  await page.getByLabel(t('auth.code')).fill('481906');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('sign-in-code-error');
});

test('Sign-in with a password', async ({ phone, page, t, captureScreen }) => {
  await phone.openApp();
  await page.getByLabel(t('auth.email')).fill(generateEmail());
  await phone.tapButton(t('auth.usePassword'));
  await captureScreen('sign-in-password');

  await phone.tapButton(t('auth.signUp'));
  await page.getByLabel(t('auth.code')).fill('481');
  await captureScreen('sign-up');
});

test('First download', async ({ phone, page, t, captureScreen }) => {
  await phone.blockApi();
  await phone.storeAuthSession(await createAccount());
  await phone.openApp();
  await expect(page.getByText(t('sync.download.failedTitle'))).toBeVisible();
  await captureScreen('download-error');

  await page.route(`${API_URL}/sync*`, () => {});
  await phone.openApp();
  await expect(page.getByText(t('sync.download.title'))).toBeVisible();
  await captureScreen('download');
});

test('Onboarding', async ({ phone, page, t, captureScreen }) => {
  await phone.openAppSignedIn(await createAccount({ settings: null, suppliers: [] }));
  await phone.tapButton(t('common.continue'));
  await captureScreen('onboarding-supplier-error');

  await page.getByLabel(t('suppliers.name')).fill('Green Valley Dairy');
  await page.getByLabel(t('suppliers.rate')).fill('60.00');
  await phone.tapButton(t('suppliers.notebook.title'));
  await captureScreen('onboarding-supplier');

  await phone.tapButton(t('currency.title'));
  await captureScreen('onboarding-currency');
  await phone.selectOption('INR');

  await phone.tapButton(t('common.continue'));
  await phone.selectOption(t('common.sessions.both'));
  await captureScreen('onboarding-schedule');

  await phone.tapButton(t('common.continue'));
  await captureScreen('onboarding-reminder');
});

test('Startup error', async ({ phone, page, t, captureScreen }) => {
  await page.evaluate((key) => localStorage.setItem(key, 'not JSON'), DEVICE_STATE_KEY);
  await phone.openApp();
  await expect(page.getByText(t('common.renderError.title'))).toBeVisible();
  await captureScreen('startup-error');
});
