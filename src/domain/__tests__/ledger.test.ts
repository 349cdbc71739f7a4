import * as fc from 'fast-check';

import { householdArbitrary, PROPERTY_OPTIONS } from '@test/arbitraries';
import { buildEntry, buildHousehold, buildPayment, buildSupplier } from '@test/factories';
import { buildThreeMonthHousehold } from '@test/threeMonthHousehold';

import { listBalances, summarizeBalances } from '../balance';
import { sumBy } from '../collections';
import { buildLedger } from '../ledger';
import type { Household, Supplier } from '../records';

function getLedgerBalanceMinor(household: Household, supplier: Supplier) {
  return buildLedger(household, supplier)[0]?.balanceMinor ?? 0;
}

it('lists each line with its running balance, newest first', () => {
  const ledger = buildLedger(
    buildThreeMonthHousehold(),
    buildSupplier({ initialBalanceMinor: 124_000 }),
  );

  expect(ledger.map((line) => [line.type, line.changeMinor, line.balanceMinor])).toEqual([
    ['milk', 262_400, 12_000],
    ['payment', -500_000, -250_400],
    ['milk', 28_800, 249_600],
    ['milk', 201_600, 220_800],
    ['payment', -288_600, 19_200],
    ['milk', 19_200, 307_800],
    ['milk', 243_600, 288_600],
    ['payment', -124_000, 45_000],
    ['milk', 45_000, 169_000],
    ['initialBalance', 124_000, 124_000],
  ]);
});

it("counts a payment after the same day's milk", () => {
  const household = buildHousehold({
    entries: [buildEntry()],
    payments: [buildPayment({ amountMinor: 6000 })],
  });

  expect(buildLedger(household, buildSupplier()).map((line) => line.balanceMinor)).toEqual([
    0, 6000,
  ]);
});

it('agrees with the balances of Payments for any records', () => {
  const property = fc.property(householdArbitrary, (household) => {
    for (const { supplier, balanceMinor } of listBalances(household)) {
      expect(getLedgerBalanceMinor(household, supplier)).toBe(balanceMinor);
    }
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('agrees with the due and advance totals of Today for any records', () => {
  const property = fc.property(householdArbitrary, (household) => {
    const balancesMinor = household.suppliers.map((supplier) =>
      getLedgerBalanceMinor(household, supplier),
    );

    expect(summarizeBalances(listBalances(household))).toMatchObject({
      dueMinor: sumBy(balancesMinor, (balanceMinor) => Math.max(balanceMinor, 0)),
      advanceMinor: sumBy(balancesMinor, (balanceMinor) => Math.max(-balanceMinor, 0)),
    });
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
