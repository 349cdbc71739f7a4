import { expect, test } from './support/fixtures';
import { signInWithCode } from './support/flows';
import { generateEmail } from './support/mail';
import type { Phone } from './support/Phone';

const DAIRY = 'Green Valley Dairy';
const SHOP = 'Corner Milk Shop';

async function onboardWithDairy(phone: Phone) {
  await phone.fillField('Supplier’s name', DAIRY);
  await phone.fillField('Rate per litre', 'Rs. 60');
  await phone.tapButton('Moving from a notebook?');
  await phone.fillField('Balance from your notebook', '1,240');
  await phone.tapButton('Continue');
  await phone.selectOption('Both');
  await phone.tapButton('Continue');
  await phone.tapButton('Not now');
}

async function changeDairyRate(phone: Phone) {
  await phone.tapButton(DAIRY);
  await phone.fillField('Rate per litre', '64');
  await phone.tapButton('Save supplier');
  await phone.selectOption('From a date');
  await phone.pickDate('2026-10-16');
  await phone.tapButton('Change rate');
}

async function addShop(phone: Phone) {
  await phone.tapButton('Add a supplier');
  await phone.fillField('Supplier’s name', SHOP);
  await phone.fillField('Rate per litre', '71.5');
  await phone.tapButton('250 ml less');
  for (const name of ['Tuesday', 'Thursday', 'Saturday', 'Sunday']) {
    await phone.page.getByRole('checkbox', { name }).click();
  }
  await phone.tapButton('Save supplier');
}

async function logDays(phone: Phone, from: string, to: string, buttonName: string) {
  await phone.tapButton('Log several days');
  await phone.tapButton('Days 25–31 Dec');
  await phone.tapButton('From Fri');
  await phone.pickDate(from);
  await phone.tapButton('To Yesterday');
  await phone.pickDate(to);
  await phone.tapButton('Done');
  await phone.tapButton(buttonName);
}

async function markNoDelivery(phone: Phone, dayName: string) {
  await phone.tapButton(dayName);
  await phone.page.getByRole('switch', { name: 'No delivery' }).click();
  await phone.tapButton('Save entry');
}

async function addPayment(phone: Phone, supplierName: string, date: string, amount: string) {
  await phone.tapButton('Add payment');
  await phone.tapButton(`Supplier ${DAIRY}`);
  await phone.selectOption(supplierName);
  await phone.tapButton('Paid on');
  await phone.pickDate(date);
  await phone.fillField('Amount', amount);
  await phone.tapButton('Save payment');
}

async function waitUntilSynced(phone: Phone) {
  await phone.openTab('Settings');
  await expect(phone.page.getByText('Everything is synced')).toBeVisible({ timeout: 60_000 });
}

test.use({ now: '2027-01-01T07:12+05:30' });

test('three months entered on two phones, partly offline, give the same balances on both', async ({
  phone,
  secondPhone,
}) => {
  test.slow();
  const email = generateEmail();
  await phone.openApp();
  await signInWithCode(phone, email);
  await onboardWithDairy(phone);
  await phone.openTab('Settings');
  await changeDairyRate(phone);
  await addShop(phone);
  await waitUntilSynced(phone);
  await secondPhone.openApp();
  await signInWithCode(secondPhone, email);

  await phone.page.context().setOffline(true);
  await phone.openTab('Calendar');
  await logDays(phone, '2026-11-06', '2026-11-12', 'Mark as no delivery');
  await logDays(phone, '2026-10-01', '2026-12-31', 'Add usual milk');
  await phone.tapButton('Previous month');
  await markNoDelivery(phone, '19 December');

  await secondPhone.openTab('Payments');
  await addPayment(secondPhone, DAIRY, '2026-10-05', '1240');
  await addPayment(secondPhone, DAIRY, '2026-11-02', '2,886');
  await addPayment(secondPhone, DAIRY, '2026-12-03', '5000/-');
  await addPayment(secondPhone, SHOP, '2026-10-01', '₹1,000.00');
  await addPayment(secondPhone, SHOP, '2026-12-20', '९००');
  await waitUntilSynced(secondPhone);

  await phone.page.context().setOffline(false);
  await waitUntilSynced(phone);

  for (const device of [phone, secondPhone]) {
    await device.openApp('/payments');
    await expect(device.page.getByLabel(`${DAIRY}: ₹120.00 due`)).toBeVisible();
    await expect(device.page.getByLabel(`${SHOP}: ₹30.68 due`)).toBeVisible();
  }
});
