import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { TYPICAL_HOUSEHOLD } from '../support/households';

test.beforeEach(async ({ phone, page, t }) => {
  await phone.openAppSignedIn(await createAccount(TYPICAL_HOUSEHOLD));
  await phone.openTab(t('payments.title'));
  await expect(page.getByText(t('payments.add'))).toBeVisible();
});

test('Payments', async ({ phone, page, t, captureScreen }) => {
  await captureScreen('payments');

  await phone.tapButton(t('payments.filter.open'));
  await phone.selectOption(t('payments.methods.cash'));
  await captureScreen('payments-filter');

  await phone.tapButton(t('payments.filter.show'));
  await captureScreen('payments-filtered');

  await phone.tapButton(t('payments.search.open'));
  await page.getByRole('searchbox').fill('999');
  await captureScreen('payments-no-matches');
});

test('Payment editor', async ({ phone, page, t, captureScreen }) => {
  await phone.tapButton(t('payments.settleUp'));
  await captureScreen('payment-editor');

  await page.getByLabel(t('payments.amount')).fill('2,00,000');
  await phone.tapButton(t('payments.save'));
  await captureScreen('payment-editor-error');

  await page.getByLabel(t('payments.amount')).fill('500');
  await phone.tapButton(t('payments.save'));
  await phone.tapButton(t('payments.add'));
  await page.getByLabel(t('payments.amount')).fill('500');
  await phone.tapButton(t('payments.save'));
  await captureScreen('payment-editor-duplicate');
});

test('Balance history', async ({ phone, t, captureScreen }) => {
  await phone.tapButton('Green Valley Dairy:');
  await captureScreen('balance-history');

  await phone.tapButton(`${t('payments.payment')} 10`);
  await captureScreen('payment-editor-saved');
});
