import { screen } from '@testing-library/react-native';

import { fillField, selectOption } from '@test/actions';
import {
  buildDailyEntries,
  buildEntry,
  buildSecondSupplier,
  buildSupplier,
  SECOND_SUPPLIER_ID,
  TODAY,
} from '@test/factories';
import { renderApp } from '@test/renderApp';

const route = '/entry-search';
const suppliers = [buildSupplier(), buildSecondSupplier()];
const entries = [
  buildEntry({ date: '2019-10-27', qtyMl: 2000, note: 'Diwali sweets' }),
  buildEntry({ date: '2026-11-08', qtyMl: 3000, note: 'Guests for diwali (4)' }),
  buildEntry({ date: '2026-12-01', status: 'no_delivery' }),
  buildEntry({ date: '2026-12-02', rateMinor: 7000, isRateOverridden: true }),
  buildEntry({ date: '2026-12-02', qtyMl: 750, supplierId: SECOND_SUPPLIER_ID }),
];

it.each([
  [' DIWALI ', '2 entries'],
  ['corner', '1 entry'],
  ['sweets green', '1 entry'],
  ['(4)', '1 entry'],
  ['paneer', 'No entries found'],
])('searching for "%s" shows "%s"', async (query, expected) => {
  await renderApp({ route, suppliers, entries });

  await fillField('Search by note or supplier', query);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('totals the results', async () => {
  await renderApp({ route, suppliers, entries });

  await fillField('Search by note or supplier', 'diwali');

  expect(screen.getByText('5 L · ₹300.00')).toBeOnTheScreen();
});

it.each([
  ['No delivery', '1 entry'],
  ['More than usual', '2 entries'],
  ['Different rate', '1 entry'],
])('filtering by "%s" shows %s', async (filter, expected) => {
  await renderApp({ route, suppliers, entries });

  await selectOption(filter);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('mounts only about a screen of rows for ten years of entries', async () => {
  await renderApp({ route, entries: buildDailyEntries('2017-01-24', TODAY) });

  expect(screen.getAllByText('Green Valley Dairy').length).toBeLessThan(30);
});
