import {
  buildDailyEntries,
  buildHousehold,
  buildPayment,
  buildSupplier,
  TODAY,
} from '@test/factories';

import { MAX_DATE } from '../dates';
import { listPaymentSuggestions } from '../paymentEditing';

/** Sixty rupees a day from 30 December to 22 January, less `paidMinor` paid today. */
function listSuggestions(paidMinor: number) {
  const household = buildHousehold({
    entries: buildDailyEntries('2026-12-30', '2027-01-22'),
    payments: paidMinor > 0 ? [buildPayment({ amountMinor: paidMinor })] : [],
  });
  return listPaymentSuggestions(household, buildSupplier(), TODAY);
}

it('offers the full balance and the dues up to last week and last month', () => {
  expect(listSuggestions(0)).toEqual([
    {
      throughDate: MAX_DATE,
      amountMinor: 144_000,
      period: { from: '2026-12-30', to: '2027-01-22' },
    },
    {
      throughDate: '2027-01-17',
      amountMinor: 114_000,
      period: { from: '2026-12-30', to: '2027-01-17' },
    },
    {
      throughDate: '2026-12-31',
      amountMinor: 12_000,
      period: { from: '2026-12-30', to: '2026-12-31' },
    },
  ]);
});

it('subtracts a payment made after the period', () => {
  expect(listSuggestions(5000).at(-1)).toMatchObject({
    throughDate: '2026-12-31',
    amountMinor: 7000,
  });
});

it.each([
  [5999, '2026-12-30'],
  [6000, '2026-12-31'],
])('starts the period at the oldest unpaid day after paying %i', (paidMinor, expected) => {
  expect(listSuggestions(paidMinor)[0]?.period?.from).toBe(expected);
});

it('omits a period that is paid', () => {
  expect(listSuggestions(12_000).map(({ throughDate }) => throughDate)).toEqual([
    MAX_DATE,
    '2027-01-17',
  ]);
});

it('offers nothing while in advance', () => {
  expect(listSuggestions(200_000)).toEqual([]);
});

it('offers an initial balance once, without a period', () => {
  const supplier = buildSupplier({ initialBalanceMinor: 124_000 });

  expect(listPaymentSuggestions(buildHousehold(), supplier, TODAY)).toEqual([
    { throughDate: MAX_DATE, amountMinor: 124_000, period: null },
  ]);
});
