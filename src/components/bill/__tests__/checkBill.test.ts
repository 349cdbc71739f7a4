import { screen } from '@testing-library/react-native';

import { fillField, pickDateRange, pressButton } from '@test/actions';
import { buildPayment, buildSupplier } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { buildThreeMonthHousehold } from '@test/threeMonthHousehold';

/** Green Valley Dairy's December totals 2,912.00. */
function renderDecemberBill() {
  return renderApp({ route: '/check-bill?month=2026-12', ...buildThreeMonthHousehold() });
}

it.each([
  ['2,912', 'The bill matches'],
  ['2,976', 'The bill is higher by'],
  ['2,900', 'The bill is lower by'],
  ['2,976', '19 Dec 2026 had no delivery'],
  ['5,120', 'The earlier balance is included'],
  ['2,900', /Nothing in your records explains this exactly/],
  ['abc', 'Enter a number, such as 62.50'],
])('answers a total of %s with "%s"', async (total, expected) => {
  await renderDecemberBill();

  await fillField('Total on the bill', total);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('shares the statement of the chosen period', async () => {
  const { services } = await renderDecemberBill();
  await pressButton('Period');
  await pickDateRange('2026-11-15', '2026-12-14');
  await pressButton('Done');

  await pressButton('Share my records');

  expect(services.shareText).toHaveBeenCalledWith(
    expect.stringContaining('15 Nov 2026 – 14 Dec 2026'),
  );
});

describe('a period of 27 years', () => {
  async function renderLongPeriod() {
    const app = await renderApp({
      route: '/check-bill',
      suppliers: [buildSupplier({ deliveryWeekdays: [1, 3, 5] })],
      payments: [buildPayment({ date: '2025-03-10' })],
    });
    await pressButton('Period');
    await pickDateRange('2000-01-01', '2026-12-31');
    await pressButton('Done');
    return app;
  }

  it('lists only the first unlogged dates', async () => {
    await renderLongPeriod();

    await fillField('Total on the bill', '100');

    expect(screen.getByText(/^3 Jan 2000, .*7 Feb 2000, … not fully logged$/)).toBeOnTheScreen();
  });

  it("has the year in the statement's dates", async () => {
    const { services } = await renderLongPeriod();

    await pressButton('Share my records');

    expect(services.shareText).toHaveBeenCalledWith(
      expect.stringContaining('10 Mar 2025: ₹500.00'),
    );
  });
});
