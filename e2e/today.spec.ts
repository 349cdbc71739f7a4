import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { TYPICAL_HOUSEHOLD } from './support/households';

test('saving 1,500 ml adds 1.5 L and ₹90.00 to the totals', async ({ phone, page }) => {
  await phone.openAppSignedIn(await createAccount());

  await page.getByLabel('Quantity in ml').fill('1500');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('1.5 L · ₹90.00')).toBeVisible();
});

test('an entry saved offline reaches a second phone after a restart', async ({
  phone,
  page,
  secondPhone,
}) => {
  const account = await createAccount();
  await phone.openAppSignedIn(account);
  await expect(page.getByRole('button', { name: 'Save' })).toBeVisible();

  await phone.blockApi();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Not synced')).toBeVisible();
  await phone.openApp();
  await expect(page.getByText('Not synced')).toBeVisible();
  await phone.unblockApi();
  await expect(page.getByText('Not synced')).toBeHidden();
  await secondPhone.openAppSignedIn(account);

  await expect(secondPhone.page.getByText('1 L · ₹60.00')).toBeVisible();
});

test('Save is visible without scrolling on a 360×640 phone', async ({ phone, page }) => {
  const systemBarsHeight = 72;
  await page.setViewportSize({ width: 360, height: 640 - systemBarsHeight });

  await phone.openAppSignedIn(await createAccount(TYPICAL_HOUSEHOLD));

  await expect(page.getByText('Ad', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
});
