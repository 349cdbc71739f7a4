import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { pressButton, selectOption } from '@test/actions';
import {
  buildDailyEntries,
  buildEntry,
  buildSecondSupplier,
  buildSupplier,
  SECOND_SUPPLIER_ID,
} from '@test/factories';
import { installOfflineApi, renderApp } from '@test/renderApp';

const route = '/calendar';

function swipeMonth(translationX: number) {
  act(() => fireGestureHandler(getByGestureTestId('month-swipe'), [{ translationX }]));
}

it.each([
  'Tuesday, 19 January, Logged, 2 L · ₹120.00',
  'Wednesday, 20 January, No delivery',
  'Thursday, 21 January, Partly logged, 1 L · ₹60.00',
  'Friday, 22 January, Not logged',
])('reads a day as "%s"', async (label) => {
  const entries = [
    buildEntry({ date: '2027-01-19' }),
    buildEntry({ date: '2027-01-19', session: 'evening' }),
    buildEntry({ date: '2027-01-20', status: 'no_delivery' }),
    buildEntry({ date: '2027-01-20', status: 'no_delivery', session: 'evening' }),
    buildEntry({ date: '2027-01-21' }),
  ];
  const suppliers = [buildSupplier({ sessions: 'both', scheduleStartDate: '2027-01-19' })];

  await renderApp({ route, suppliers, entries });

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

it('disables future dates', async () => {
  await renderApp({ route });

  expect(screen.getByLabelText(/24 January/)).toBeDisabled();
});

it('disables the arrow to a future month', async () => {
  await renderApp({ route });

  expect(screen.getByLabelText('Next month')).toBeDisabled();
});

it('shows the previous month after a swipe to the right', async () => {
  await renderApp({ route });

  swipeMonth(80);

  expect(screen.getByText('December 2026')).toBeOnTheScreen();
});

it('ignores a swipe towards a future month', async () => {
  await renderApp({ route });

  swipeMonth(-80);

  expect(screen.getByText('January 2027')).toBeOnTheScreen();
});

it('jumps to a month of an earlier year', async () => {
  await renderApp({ route, entries: [buildEntry({ date: '2026-03-04' })] });

  await pressButton('January 2027');
  await pressButton('Previous year');
  await selectOption('March 2026');

  expect(screen.getByText('Wed, 4 Mar 2026')).toBeOnTheScreen();
});

it('returns to the current month', async () => {
  await renderApp({ route });
  await pressButton('Previous month');

  await pressButton('Back to today');

  expect(screen.getByText('January 2027')).toBeOnTheScreen();
});

it("counts the month's days by status", async () => {
  const entries = [
    ...buildDailyEntries('2027-01-19', '2027-01-20'),
    buildEntry({ date: '2027-01-21', status: 'no_delivery' }),
  ];

  await renderApp({
    route,
    entries,
    suppliers: [buildSupplier({ scheduleStartDate: '2027-01-19' })],
  });

  expect(screen.root).toHaveTextContent(/2 days logged1 no delivery1 not logged/);
});

it('filters by an archived supplier', async () => {
  const suppliers = [buildSupplier(), buildSecondSupplier({ active: false })];
  await renderApp({
    route,
    suppliers,
    entries: [buildEntry(), buildEntry({ supplierId: SECOND_SUPPLIER_ID })],
  });

  await pressButton('All suppliers');
  await selectOption('Corner Milk Shop (archived)');

  expect(screen.getByText('Corner Milk Shop')).toBeOnTheScreen();
  expect(screen.queryByText('Green Valley Dairy')).not.toBeOnTheScreen();
});

it("shows an entry's details and markers in its row", async () => {
  const entry = buildEntry({
    qtyMl: 1500,
    rateMinor: 7000,
    isRateOverridden: true,
    note: 'Buffalo milk',
    syncState: 'pending',
  });

  await renderApp({ route, entries: [entry], api: installOfflineApi() });

  expect(screen.getByRole('button', { name: 'Green Valley Dairy' })).toHaveTextContent(
    /Morning · ₹70\.00\/L.*Different rate.*Buffalo milk.*Not synced.*1\.5 L.*₹105\.00/,
  );
});
