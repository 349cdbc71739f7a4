import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { TYPICAL_HOUSEHOLD } from '../support/households';

test.beforeEach(async ({ phone, page, t }) => {
  await phone.openAppSignedIn(await createAccount(TYPICAL_HOUSEHOLD));
  await phone.openTab(t('calendar.title'));
  await expect(page.getByText(t('fill.range.title'))).toBeVisible();
});

test('Calendar', async ({ phone, page, t, captureScreen }) => {
  await captureScreen('calendar');

  await phone.tapButton('2026');
  await captureScreen('calendar-month-picker');
  await phone.tapButton(t('common.month.current'));

  await phone.scrollToText(t('fill.range.title'));
  await captureScreen('calendar-entries');

  await phone.tapButton(t('entries.search.title'));
  await page.getByRole('searchbox').fill('festival');
  await captureScreen('entry-search');

  await page.getByRole('searchbox').fill('paneer');
  await captureScreen('entry-search-empty');
});

test('Entry editor', async ({ phone, page, t, captureScreen }) => {
  await phone.tapButton(', 14 ');
  await captureScreen('entry-editor');

  await page.getByRole('textbox', { name: t('common.stepper.quantity') }).fill('1.5');
  await phone.tapButton(t('entries.save'));
  await captureScreen('entry-editor-error');

  await phone.selectOption(t('common.add'));
  await captureScreen('entry-editor-discard');

  await phone.tapButton(t('common.discard.confirm'));
  await phone.tapButton(t('entries.session'));
  await page.getByRole('dialog').getByText(t('common.sessions.morning')).click();
  await page.getByRole('switch', { name: t('entries.differentRate') }).click();
  await captureScreen('entry-editor-replace');
});

test('Log several days', async ({ phone, t, captureScreen }) => {
  await phone.tapButton(t('fill.range.title'));
  await phone.tapButton(t('fill.range.days'));
  await phone.selectOption(t('common.range.lastMonth'));
  await captureScreen('log-days-range');

  await phone.tapButton(t('common.done'));
  await captureScreen('log-days');
});
