import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import {
  buildDailyEntries,
  buildEntry,
  buildPayment,
  buildSecondSupplier,
  buildSupplier,
} from '@test/factories';
import { renderApp } from '@test/renderApp';
import { buildThreeMonthHousehold } from '@test/threeMonthHousehold';

const route = '/summary';
const records = {
  suppliers: [buildSupplier({ scheduleStartDate: '2027-01-01', initialBalanceMinor: 20_000 })],
  entries: [
    ...buildDailyEntries('2027-01-01', '2027-01-05'),
    ...buildDailyEntries('2027-01-06', '2027-01-07', { status: 'no_delivery' }),
    buildEntry({ date: '2027-01-08', qtyMl: 2000, note: 'Private' }),
    ...buildDailyEntries('2027-01-09', '2027-01-20', { rateMinor: 6400 }),
  ],
  payments: [buildPayment({ date: '2027-01-10', note: 'Private' })],
};

it('shares the month with equal days joined and without notes', async () => {
  const { services } = await renderApp({ route, ...records });

  await pressButton('Share as text');

  expect(services.shareText).toHaveBeenCalledWith(`Milk statement
Green Valley Dairy
1 Jan 2027 – 23 Jan 2027

Daily milk
1–5 Jan: 1 L a day
6–7 Jan: No delivery
8 Jan: 2 L
9–20 Jan: 1 L a day
21–22 Jan: Not logged

Rates
7 L at ₹60.00: ₹420.00
12 L at ₹64.00: ₹768.00

Payments
10 Jan: ₹500.00 (Cash)

Balance
Opening balance: ₹200.00 due
Total milk: 19 L · ₹1,188.00
Total paid: ₹500.00
Closing balance: ₹888.00 due`);
});

it("shares only the chosen supplier's rates", async () => {
  const { services } = await renderApp({
    route,
    now: '2026-12-31T21:00',
    ...buildThreeMonthHousehold(),
  });

  await pressButton('Share as text');
  await pressButton('Corner Milk Shop');

  expect(services.shareText).toHaveBeenCalledWith(
    expect.stringContaining('\n\nRates\n9.75 L at ₹71.50: ₹697.19 (rounded daily)\n\n'),
  );
});

it('shares in Hindi on a Hindi phone', async () => {
  const { services } = await renderApp({ route, locale: { languageCode: 'hi' }, ...records });

  await pressButton('शेयर करें');

  expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining('1–5 जन.: रोज़ 1 ली'));
});

it("takes an archived supplier's initials from its name alone", async () => {
  const archivedSupplier = buildSecondSupplier({ name: 'Ramu', active: false });
  await renderApp({ route, suppliers: [buildSupplier(), archivedSupplier] });

  await pressButton('Share as text');

  expect(screen.getByText('R', { includeHiddenElements: true })).toBeOnTheScreen();
});
