import { createAccount } from './support/accounts';
import { buildEntry } from './support/factories';
import { expect, test } from './support/fixtures';

test('a saved entry marks today on the Calendar', async ({ phone, page }) => {
  await phone.openAppSignedIn(await createAccount());

  await phone.fillField('Quantity in ml', '1500');
  await phone.tapButton('Save');
  await phone.openTab('Calendar');

  await expect(
    page.getByRole('button', { name: '26 December, Logged, 1.5 L · ₹90.00' }),
  ).toBeVisible();
});

test('adding a second morning entry updates the first', async ({ phone, page }) => {
  await phone.openAppSignedIn(await createAccount({ entries: [buildEntry()] }), '/entry-search');
  await phone.tapButton('Green Valley Dairy');

  await phone.selectOption('Add');
  await phone.tapButton('Delivery Evening');
  await page.getByRole('dialog').getByText('Morning').click();
  await phone.selectOption('2 L');
  await phone.tapButton('Save entry');

  await expect(page.getByText('2 L · ₹120.001 entry')).toBeVisible();
});

test('a quantity of 30 ml is blocked', async ({ phone, page }) => {
  await phone.openAppSignedIn(await createAccount(), '/entry');

  await phone.fillField('Quantity in ml', '30');
  await phone.tapButton('Save entry');

  await expect(page.getByRole('alert')).toContainText('multiple of 50 ml');
});

test('a rate change from today applies to a new entry only', async ({ phone, page }) => {
  const account = await createAccount({ entries: [buildEntry({ date: '2026-12-21' })] });
  await phone.openAppSignedIn(account, '/settings');

  await phone.tapButton('Green Valley Dairy');
  await phone.fillField('Rate per litre', '64');
  await phone.tapButton('Save supplier');
  await phone.tapButton('Change rate');
  await phone.openTab('Today');
  await phone.tapButton('Save');
  await phone.openTab('Calendar');

  await expect(page.getByRole('button', { name: 'Green Valley Dairy' })).toContainText([
    '₹64.00/L',
    '₹60.00/L',
  ]);
});
