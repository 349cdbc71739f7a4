import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { buildDailyEntries, buildEntry, buildPayment, buildSupplier } from '@test/factories';
import { advanceTime, renderApp, returnToForeground } from '@test/renderApp';
import { buildThreeMonthHousehold } from '@test/threeMonthHousehold';

it('shows dues and advances of different suppliers apart', async () => {
  await renderApp({ now: '2026-10-31T20:00', ...buildThreeMonthHousehold('2026-10-31') });

  expect(screen.getByText('₹2,886.00')).toBeOnTheScreen();
  expect(screen.getByText('₹302.81 advance with Corner Milk Shop')).toBeOnTheScreen();
});

it('labels a negative balance as an advance', async () => {
  await renderApp({ payments: [buildPayment()] });

  expect(screen.getByText('Advance')).toBeOnTheScreen();
});

it('totals only the current month', async () => {
  await renderApp({ entries: buildDailyEntries('2026-12-30', '2027-01-03') });

  expect(screen.getByText('3 L')).toBeOnTheScreen();
  expect(screen.getByText('₹180.00')).toBeOnTheScreen();
});

it('totals the week from Monday', async () => {
  await renderApp({ entries: buildDailyEntries('2027-01-17', '2027-01-19') });

  expect(screen.getByText('2 L · ₹120.00')).toBeOnTheScreen();
});

it('opens a day of the week strip in the editor', async () => {
  await renderApp({ entries: [buildEntry({ date: '2027-01-19', note: 'Guests' })] });

  await pressButton(/Tuesday, 19 January/);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Guests');
});

it('offers to add a supplier when none is active', async () => {
  await renderApp({ suppliers: [buildSupplier({ active: false })] });

  await pressButton('Add a supplier');

  expect(screen.getByLabelText('Supplier’s name')).toBeOnTheScreen();
});

it('dates an entry at 05:00 in Kolkata by the local day', async () => {
  const { api } = await renderApp({ now: '2026-11-01T05:00' });

  await pressButton('Save');

  expect(api.getChanges('entry')).toMatchObject([{ data: { date: '2026-11-01' } }]);
});

describe('from 31 October into 1 November', () => {
  const options = { now: '2026-10-31T23:59', entries: [buildEntry({ date: '2026-10-31' })] };

  it('moves to the new date while open', async () => {
    await renderApp(options);

    await advanceTime(60_000);

    expect(screen.getByText('Sunday, 1 November')).toBeOnTheScreen();
  });

  it("restarts the month's totals on return from the background", async () => {
    await renderApp(options);

    jest.setSystemTime(new Date('2026-11-01T06:00'));
    await returnToForeground();

    expect(screen.getByText('Milk in November')).toBeOnTheScreen();
    expect(screen.getByText('0 L')).toBeOnTheScreen();
  });
});
