/** @jest-environment ./test/timeZoneEnvironment.js */
import { screen } from '@testing-library/react-native';

import { doublePressButton, pickDateRange, pressButton, pressControl } from '@test/actions';
import {
  buildDailyEntries,
  buildEntry,
  buildSecondSupplier,
  buildSupplier,
  TODAY,
} from '@test/factories';
import { renderApp } from '@test/renderApp';

const route = '/log-days';

async function selectDays(from: string, to: string) {
  await pressButton('Days');
  await pickDateRange(from, to);
  await pressButton('Done');
}

it('fills three dates across the clock change in London', async () => {
  setTimeZone('Europe/London');
  const { api } = await renderApp({ route });

  await selectDays('2026-10-24', '2026-10-26');
  await pressButton(/Add usual milk/);

  expect(api.getChanges('entry').map(({ data }) => data?.date)).toEqual([
    '2026-10-24',
    '2026-10-25',
    '2026-10-26',
  ]);
});

it('does not offer a day that has an entry', async () => {
  await renderApp({ route, entries: [buildEntry({ date: '2027-01-19', status: 'no_delivery' })] });

  expect(screen.getByText('Add usual milk · ₹360.00')).toBeOnTheScreen();
});

it('fills only the chosen suppliers', async () => {
  await renderApp({ route, suppliers: [buildSupplier(), buildSecondSupplier()] });

  await pressControl('checkbox', 'Green Valley Dairy');

  expect(screen.getByText('Add usual milk · ₹162.00')).toBeOnTheScreen();
});

it('refuses more than 92 days', async () => {
  await renderApp({ route });

  await selectDays('2026-10-01', '2027-01-01');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose at most 92 days at a time');
});

it('says so when every day is logged', async () => {
  await renderApp({ route, entries: buildDailyEntries('2027-01-16', TODAY) });

  expect(screen.getByText('Nothing to fill in')).toBeOnTheScreen();
});

it('offers to change a notebook balance that may include the days', async () => {
  await renderApp({ route, suppliers: [buildSupplier({ initialBalanceMinor: 124_000 })] });

  await selectDays('2026-09-28', '2026-10-02');
  await pressButton('Change that balance');

  expect(screen.getByLabelText('Balance from your notebook')).toHaveDisplayValue('1,240.00');
});

it('returns to Calendar after a double tap', async () => {
  await renderApp({ route: '/calendar' });
  await pressButton('Log several days');

  await doublePressButton(/Add usual milk/);

  expect(screen.getByRole('heading', { name: 'Calendar' })).toBeOnTheScreen();
});
