import * as fc from 'fast-check';

import { householdArbitrary, PROPERTY_OPTIONS } from '@test/arbitraries';
import { SUPPLIER_ID, TODAY } from '@test/factories';
import { buildThreeMonthHousehold, EXPECTED_MONTHS } from '@test/threeMonthHousehold';

import { sumBy } from '../collections';
import { addMonths, getMonthRange, isInRange } from '../dates';
import type { EntryTotals } from '../entries';
import type { Household } from '../records';
import { summarizePeriod, type PeriodSummary } from '../summary';

function summarizeMonth(household: Household, month: string, supplierId?: string) {
  return summarizePeriod(household, { range: getMonthRange(month), today: TODAY, supplierId });
}

function sumTotals(parts: EntryTotals[]) {
  return {
    totalMl: sumBy(parts, (part) => part.totalMl),
    totalMinor: sumBy(parts, (part) => part.totalMinor),
  };
}

function assertForAnyMonth(
  assertion: (summary: PeriodSummary, nextSummary: PeriodSummary) => void,
) {
  const property = fc.property(
    householdArbitrary,
    fc.constantFrom('2026-10', '2026-11', '2026-12', '2027-01'),
    fc.constantFrom(undefined, SUPPLIER_ID),
    (household, month, supplierId) =>
      assertion(
        summarizeMonth(household, month, supplierId),
        summarizeMonth(household, addMonths(month, 1), supplierId),
      ),
  );
  fc.assert(property, PROPERTY_OPTIONS);
}

it.each(EXPECTED_MONTHS)(
  'closes $month at $closingBalanceMinor',
  ({ supplierId, month, ...expected }) => {
    expect(summarizeMonth(buildThreeMonthHousehold(), month, supplierId)).toMatchObject(expected);
  },
);

it('sums the days to their week', () => {
  assertForAnyMonth(({ days, weeks }) => {
    for (const week of weeks) {
      expect(week).toMatchObject(sumTotals(days.filter((day) => isInRange(day.date, week.range))));
    }
  });
});

it('sums the weeks to the month', () => {
  assertForAnyMonth((summary) => expect(summary).toMatchObject(sumTotals(summary.weeks)));
});

it("opens each month with the previous month's closing balance", () => {
  assertForAnyMonth((summary, nextSummary) => {
    expect(nextSummary.openingBalanceMinor).toBe(summary.closingBalanceMinor);
  });
});
