import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { TYPICAL_HOUSEHOLD } from '../support/households';

test.beforeEach(async ({ phone, page, t }) => {
  await phone.disableAds();
  await phone.openAppSignedIn(await createAccount(TYPICAL_HOUSEHOLD));
  await phone.openTab(t('summary.title'));
  await expect(page.getByText(t('summary.totalMilk'))).toBeVisible();
});

test('Summary', async ({ phone, t, captureScreen }) => {
  await captureScreen('summary');

  await phone.scrollToText(t('summary.chartTitle'));
  await captureScreen('summary-chart');

  await phone.scrollToText(t('summary.days'));
  await captureScreen('summary-days');

  await phone.tapButton(t('common.month.previous'));
  await captureScreen('summary-paid-later');

  await phone.tapButton(t('statement.share'));
  await captureScreen('summary-share');
});

test('Check a bill', async ({ phone, page, t, captureScreen }) => {
  await phone.tapButton(t('bill.title'));
  await captureScreen('check-bill-empty');

  await page.getByLabel(t('bill.total')).fill('2,146');
  await captureScreen('check-bill');
});
