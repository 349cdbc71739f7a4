import { createAccount } from '../support/accounts';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { TYPICAL_HOUSEHOLD } from '../support/households';

test.beforeEach(async ({ phone, t }) => {
  await phone.updateDeviceState({ permission: 'denied' });
  await phone.openAppSignedIn(await createAccount(TYPICAL_HOUSEHOLD));
  await phone.openTab(t('settings.title'));
});

test('Settings', async ({ phone, page, t, captureScreen }) => {
  await page.getByRole('switch', { name: t('reminders.daily') }).click();
  await captureScreen('settings');

  await phone.scrollToText(t('settings.preferences'));
  await captureScreen('settings-account');

  await phone.tapButton(t('privacy.title'));
  await captureScreen('privacy');
  await phone.tapButton(t('common.back'));

  await phone.tapButton(t('currency.title'));
  await captureScreen('currency');

  await phone.selectOption('AED');
  await captureScreen('currency-confirm');
});

test('Supplier editor', async ({ phone, page, t, captureScreen }) => {
  await phone.tapButton('Green Valley Dairy');
  await captureScreen('supplier');

  await phone.scrollToText(t('rates.history'));
  await captureScreen('supplier-rates');

  await page.getByLabel(t('suppliers.rate')).fill('66');
  await phone.tapButton(t('suppliers.save'));
  await phone.selectOption(t('rates.fromDate'));
  await phone.pickDate('2026-12-19');
  await captureScreen('supplier-rate-change');
});

test('Archiving', async ({ phone, t, captureScreen }) => {
  await phone.tapButton('Green Valley Dairy');
  await phone.tapButton('2026');
  await captureScreen('supplier-rate-removal');
  await phone.tapButton(t('common.cancel'));

  await phone.tapButton(t('suppliers.archive.title'));
  await captureScreen('supplier-missed-days');

  await phone.tapButton(t('fill.skip'));
  await phone.tapButton(`${t('suppliers.archived')} 1`);
  await captureScreen('suppliers-archived');
});

test('Account deletion', async ({ phone, page, t, captureScreen }) => {
  await phone.tapButton(t('account.deletion.open'));
  await captureScreen('delete-account');

  await phone.blockApi();
  await page.getByRole('textbox').fill('DELETE');
  await phone.tapButton(t('account.deletion.open'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('delete-account-error');
});

test('Sync status', async ({ phone, page, context, t, captureScreen }) => {
  await phone.tapButton(t('sync.allSynced'));
  await captureScreen('sync-status-empty');
  await phone.tapButton(t('common.back'));

  const refusal = { code: 'validation_failed', message: '', fields: { date: 'future_date' } };
  await page.route(`${API_URL}/payments/*`, (route) =>
    route.fulfill({ status: 422, json: refusal }),
  );
  const refusalResponse = page.waitForResponse(`${API_URL}/payments/*`);
  await phone.openTab(t('today.title'));
  await phone.tapButton(t('payments.settleUp'));
  await phone.tapButton(t('payments.save'));
  await refusalResponse;
  await context.setOffline(true);
  await phone.tapButton(t('common.save'));
  await phone.tapButton(t('common.notSynced'));
  await captureScreen('sync-status');

  await page.goBack();
  await phone.openTab(t('settings.title'));
  await phone.tapButton(t('account.signOut'));
  await captureScreen('sign-out-unsynced');
});
