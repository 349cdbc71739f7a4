import { createAccount } from './support/accounts';
import { buildEntry, buildPayment } from './support/factories';
import { expect, test } from './support/fixtures';

test('a payment of 500.00 on 900.00 leaves 400.00 due', async ({ phone, page }) => {
  const account = await createAccount({ entries: [buildEntry({ qtyMl: 15_000 })] });
  await phone.openAppSignedIn(account, '/payments');

  await phone.tapButton('Add payment');
  await phone.fillField('Amount', '500.00');
  await phone.tapButton('Save payment');

  await expect(page.getByRole('button', { name: '26 Dec · Cash ₹500.00' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Green Valley Dairy: ₹400.00 due' })).toBeVisible();
});

test("Summary carries last month's 200.00 into the closing balance", async ({ phone, page }) => {
  const account = await createAccount({
    entries: [buildEntry({ date: '2026-11-30', qtyMl: 5000 }), buildEntry({ qtyMl: 1500 })],
    payments: [
      buildPayment({ date: '2026-11-30', amountMinor: 10_000 }),
      buildPayment({ amountMinor: 5000 }),
    ],
  });

  await phone.openAppSignedIn(account, '/summary');

  await expect(page.getByText('Opening balance₹200.00 due')).toBeVisible();
  await expect(page.getByText('Closing balance₹240.00 due')).toBeVisible();
});
