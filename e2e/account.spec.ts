import { createAccount } from './support/accounts';
import { buildEntry } from './support/factories';
import { expect, test } from './support/fixtures';
import { signInWithCode, signInWithPassword } from './support/flows';
import { generateEmail, readMailedCode } from './support/mail';
import type { Phone } from './support/Phone';

async function deleteAccount(phone: Phone) {
  await phone.openTab('Settings');
  await phone.tapButton('Delete my account and data');
  await phone.fillField('Type DELETE to confirm', 'DELETE');
  await phone.tapButton('Delete my account and data');
  await expect(phone.page.getByText('Sign in or create an account')).toBeVisible();
}

test('sign-up and onboarding lead to a prefilled Today', async ({ phone, page }) => {
  await phone.openApp();

  await signInWithCode(phone, generateEmail());
  await phone.fillField('Supplier’s name', 'Green Valley Dairy');
  await phone.fillField('Rate per litre', '60.00');
  await phone.tapButton('Continue');
  await expect(page.getByText('Step 2 of 3')).toBeVisible();
  await phone.tapButton('Continue');
  await phone.tapButton('Turn on reminders');

  await expect(page.getByLabel('Green Valley Dairy: Quantity in ml')).toHaveValue('1,000');
  await expect(page.getByText('₹60.00', { exact: true })).toBeVisible();
  await expect(page.getByText('Spent in December₹0.00')).toBeVisible();
});

test('a password signs in to the account of a loosely typed address', async ({ phone, page }) => {
  const { email, password } = await createAccount();
  await phone.openApp();

  await signInWithPassword(phone, ` ${email.toUpperCase()} `, password);

  await expect(page.getByText('Green Valley Dairy')).toBeVisible();
});

test('"Forgot password" sets a password that works on another phone', async ({
  phone,
  page,
  secondPhone,
}) => {
  const { email } = await createAccount();
  await phone.openApp();
  await phone.fillField('E-mail', email);
  await phone.tapButton('Use a password instead');
  await phone.tapButton('Forgot password');
  await phone.fillField('Six-digit code', await readMailedCode(email));
  await phone.fillField('New password', 'a new password');
  await phone.tapButton('Continue');
  await expect(page.getByText('Green Valley Dairy')).toBeVisible();

  await secondPhone.openApp();
  await signInWithPassword(secondPhone, email, 'a new password');

  await expect(secondPhone.page.getByText('Green Valley Dairy')).toBeVisible();
});

test('signing up again after deleting the account shows an empty app', async ({ phone, page }) => {
  const account = await createAccount({ entries: [buildEntry()] });
  await phone.openAppSignedIn(account);

  await deleteAccount(phone);
  await signInWithCode(phone, account.email);

  await expect(page.getByLabel('Supplier’s name')).toHaveValue('');
});

test('deleting the account signs another phone out', async ({ phone, secondPhone }) => {
  const account = await createAccount();
  await secondPhone.openAppSignedIn(account);
  await phone.openAppSignedIn(account);

  await deleteAccount(phone);
  await secondPhone.openApp();

  await expect(secondPhone.page.getByText('Sign in or create an account')).toBeVisible();
});
