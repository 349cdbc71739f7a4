import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, selectOption } from '@test/actions';
import { buildDailyEntries, buildEntry, buildPayment, buildSupplier } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { buildThreeMonthHousehold } from '@test/threeMonthHousehold';

const route = '/summary';

function renderMonthEnd(date: string) {
  return renderApp({ route, now: `${date}T21:00`, ...buildThreeMonthHousehold(date) });
}

/** Checks that each value directly follows its label. */
function expectLabelledValues(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    expect(screen.root).toHaveTextContent(label + value, { exact: false });
  }
}

// prettier-ignore
it.each([
  ['Green Valley Dairy', '2026-10-31', '₹1,240.00 due',   '46.5 L', '₹2,886.00', '₹1,240.00', '₹2,886.00 due'],
  ['Green Valley Dairy', '2026-11-30', '₹2,886.00 due',   '34.5 L', '₹2,208.00', '₹2,886.00', '₹2,208.00 due'],
  ['Green Valley Dairy', '2026-12-31', '₹2,208.00 due',   '45.5 L', '₹2,912.00', '₹5,000.00', '₹120.00 due'],
  ['Corner Milk Shop',   '2026-10-31', 'Settled',         '9.75 L', '₹697.19',   '₹1,000.00', '₹302.81 advance'],
  ['Corner Milk Shop',   '2026-11-30', '₹302.81 advance', '7.5 L',  '₹536.30',   '₹0.00',     '₹233.49 due'],
  ['Corner Milk Shop',   '2026-12-31', '₹233.49 due',     '9.75 L', '₹697.19',   '₹900.00',   '₹30.68 due'],
])('summarizes %s for the month to %s', async (name, date, opening, litres, amount, paid, closing) => {
  await renderMonthEnd(date);

  await selectOption(name);

  expectLabelledValues({
    'Opening balance': opening,
    'Total milk': litres,
    'Milk this month': `+ ${amount}`,
    'Total paid': paid,
    'Closing balance': closing,
  });
});

it("lists each supplier's closing balance under the total", async () => {
  await renderMonthEnd('2026-10-31');

  expectLabelledValues({
    'Green Valley Dairy': '₹2,886.00 due',
    'Corner Milk Shop': '₹302.81 advance',
  });
});

it('shows six week rows for November 2026', async () => {
  await renderMonthEnd('2026-11-30');

  const weekTitles = screen.getAllByText(/^[\d–]+ Nov$/).map((title) => title.props.children);

  expect(weekTitles).toEqual(['1 Nov', '2–8 Nov', '9–15 Nov', '16–22 Nov', '23–29 Nov', '30 Nov']);
});

it('shows the balances of an empty month', async () => {
  await renderApp({ route, entries: [buildEntry({ date: '2026-12-01' })] });

  expectLabelledValues({ 'Opening balance': '₹60.00 due', 'Closing balance': '₹60.00 due' });
});

it('notes a later payment without changing the closing balance', async () => {
  const payment = buildPayment({
    date: '2027-01-02',
    amountMinor: 6000,
    periodFrom: '2026-12-01',
    periodTo: '2026-12-31',
  });
  await renderApp({ route, entries: [buildEntry({ date: '2026-12-01' })], payments: [payment] });

  await pressButton('Previous month');

  expectLabelledValues({
    'Closing balance': '₹60.00 due',
    'Paid later: ': '₹60.00 to Green Valley Dairy on 2 Jan, for December 2026.',
  });
});

it('shows the day of a touched bar', async () => {
  await renderApp({
    route,
    entries: [...buildDailyEntries('2027-01-01', '2027-01-05'), buildEntry({ qtyMl: 2000 })],
  });
  const chart = screen.getByRole('img', { name: /Bar chart/ });
  // An axis of 36 points, then ten points for each of the 31 days.
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 36 + 310 } } });

  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 36 + 25 } });

  expect(screen.getByText('3 Jan · 1 L · ₹60.00')).toBeOnTheScreen();
});

it('lists a no-delivery day', async () => {
  await renderApp({ route, entries: [buildEntry({ status: 'no_delivery' })] });

  expectLabelledValues({ 'Sat, 23 Jan': 'No delivery' });
});

it('opens the editor from an unlogged day', async () => {
  await renderApp({ route, suppliers: [buildSupplier({ scheduleStartDate: '2027-01-22' })] });

  await pressButton('Not logged');

  expect(screen.getByRole('button', { name: 'Date' })).toHaveTextContent(/Yesterday/);
});
