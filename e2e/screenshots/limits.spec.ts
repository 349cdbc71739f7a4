import { createAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { EXTREME_HOUSEHOLD } from '../support/households';

const TABS = ['today', 'calendar', 'payments', 'summary', 'settings'] as const;

test('The tabs of a new household', async ({ phone, t, captureScreen }) => {
  await phone.openAppSignedIn(await createAccount());

  for (const tab of TABS) {
    await phone.openTab(t(`${tab}.title`));
    await captureScreen(`new-${tab}`);
  }
});

test('Long names and large amounts', async ({ phone, t, captureScreen }) => {
  await phone.openAppSignedIn(await createAccount(EXTREME_HOUSEHOLD));

  for (const tab of TABS) {
    await phone.openTab(t(`${tab}.title`));
    await captureScreen(`extreme-${tab}`);
  }

  await phone.openTab(t('summary.title'));
  await phone.scrollToText(t('summary.chartTitle'));
  await captureScreen('extreme-summary-chart');

  await phone.openTab(t('calendar.title'));
  await phone.scrollToText(t('fill.range.title'));
  await captureScreen('extreme-calendar-entries');
  await phone.tapButton(', 25 ');
  await captureScreen('extreme-entry-editor');
  await phone.tapButton(t('common.close'));

  await phone.openTab(t('payments.title'));
  await phone.tapButton('Dairy Farm:');
  await captureScreen('extreme-balance-history');
  await phone.tapButton(t('payments.settleUp'));
  await captureScreen('extreme-payment-editor');
});
