import {
  buildDailyEntries,
  buildEntry,
  buildHousehold,
  buildPayment,
  buildRateChange,
  buildSupplier,
  TODAY,
} from '@test/factories';

import { checkBill } from '../billCheck';
import { listExplanations } from '../billExplanations';
import type { Household } from '../records';
import { summarizePeriod } from '../summary';

const range = { from: '2026-12-01', to: '2026-12-10' };
const eightDays = buildDailyEntries('2026-12-01', '2026-12-08');
const tenDays = buildDailyEntries(range.from, range.to);

function checkTenDayBill(billMinor: number, records: Partial<Household>, supplierOverrides = {}) {
  const supplier = buildSupplier({ scheduleStartDate: range.from, ...supplierOverrides });
  const household = buildHousehold({ ...records, suppliers: [supplier] });
  const summary = summarizePeriod(household, { range, today: TODAY });
  const explanations = listExplanations({ household, supplier, summary, today: TODAY });
  return checkBill(billMinor, summary.totalMinor, explanations);
}

it('explains nothing when the bill matches', () => {
  expect(checkTenDayBill(48_000, { entries: eightDays })).toEqual({
    differenceMinor: 0,
    exactExplanations: [],
    combinedExplanations: [],
    otherExplanations: [],
  });
});

it('finds no-delivery days charged as usual', () => {
  const entries = [
    ...eightDays,
    ...buildDailyEntries('2026-12-09', '2026-12-10', { status: 'no_delivery' }),
  ];

  expect(checkTenDayBill(60_000, { entries }).exactExplanations).toEqual([
    { cause: 'noDeliveryCharged', dates: ['2026-12-09', '2026-12-10'], changeMinor: 12_000 },
  ]);
});

it('finds unlogged days', () => {
  expect(checkTenDayBill(60_000, { entries: eightDays }).exactExplanations).toEqual([
    { cause: 'unloggedDays', dates: ['2026-12-09', '2026-12-10'], changeMinor: 12_000 },
  ]);
});

it('finds unlogged days before the schedule started', () => {
  const entries = buildDailyEntries('2026-12-02', '2026-12-10');

  expect(
    checkTenDayBill(60_000, { entries }, { scheduleStartDate: '2026-12-02' }).exactExplanations,
  ).toEqual([{ cause: 'unloggedDays', dates: ['2026-12-01'], changeMinor: 6000 }]);
});

it.each([
  [64_000, 6400, 3200],
  [60_000, 6000, -800],
])('explains a bill of %i by rate %i for the whole period', (billMinor, rateMinor, changeMinor) => {
  const records = {
    rateChanges: [buildRateChange({ effectiveFrom: '2026-12-09' })],
    entries: [...eightDays, ...buildDailyEntries('2026-12-09', '2026-12-10', { rateMinor: 6400 })],
  };

  expect(checkTenDayBill(billMinor, records).exactExplanations).toEqual([
    { cause: 'singleRate', rateMinor, changeMinor },
  ]);
});

it('finds an included earlier balance', () => {
  const { exactExplanations } = checkTenDayBill(
    80_000,
    { entries: tenDays },
    { initialBalanceMinor: 20_000 },
  );

  expect(exactExplanations).toEqual([{ cause: 'earlierBalance', changeMinor: 20_000 }]);
});

describe('with a payment of 150.00 in the period', () => {
  const records = {
    entries: tenDays,
    payments: [buildPayment({ date: '2026-12-05', amountMinor: 15_000 })],
  };

  it('finds the deducted payment', () => {
    expect(checkTenDayBill(45_000, records).exactExplanations).toEqual([
      { cause: 'paymentsDeducted', changeMinor: -15_000 },
    ]);
  });

  it('finds two causes that explain the bill together', () => {
    const { combinedExplanations } = checkTenDayBill(65_000, records, {
      initialBalanceMinor: 20_000,
    });

    expect(combinedExplanations).toEqual([
      { cause: 'earlierBalance', changeMinor: 20_000 },
      { cause: 'paymentsDeducted', changeMinor: -15_000 },
    ]);
  });
});

it('finds rounding once instead of daily', () => {
  const entries = buildDailyEntries(range.from, range.to, { qtyMl: 750, rateMinor: 7150 });

  const { exactExplanations } = checkTenDayBill(53_625, { entries }, { ratePerLitreMinor: 7150 });

  expect(exactExplanations).toEqual([{ cause: 'roundedOnce', changeMinor: -5 }]);
});

it("does not combine a single rate with the rounding of the entries' own rates", () => {
  const entries = buildDailyEntries(range.from, range.to, { qtyMl: 750, rateMinor: 7150 });

  // At 60.00 the bill is 450.00 however it is rounded; rounding once at 71.50 saves 0.05.
  expect(checkTenDayBill(44_995, { entries }).combinedExplanations).toEqual([]);
});

it('lists a cause of another size apart from the exact one', () => {
  const entries = [
    ...buildDailyEntries('2026-12-01', '2026-12-07'),
    buildEntry({ date: '2026-12-08', status: 'no_delivery' }),
  ];

  expect(checkTenDayBill(48_000, { entries })).toMatchObject({
    exactExplanations: [{ cause: 'noDeliveryCharged' }],
    otherExplanations: [{ cause: 'unloggedDays' }],
  });
});

it('claims no cause that would move the total away from the bill', () => {
  expect(checkTenDayBill(40_000, { entries: eightDays })).toEqual({
    differenceMinor: -8000,
    exactExplanations: [],
    combinedExplanations: [],
    otherExplanations: [],
  });
});
