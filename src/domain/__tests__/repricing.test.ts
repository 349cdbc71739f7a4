import {
  buildDailyEntries,
  buildEntry,
  buildHousehold,
  buildRateChange,
  SECOND_SUPPLIER_ID,
} from '@test/factories';

import { planRepricing } from '../repricing';

const change = buildRateChange({ effectiveFrom: '2027-01-11', ratePerLitreMinor: 6400 });
const entries = buildDailyEntries('2027-01-10', '2027-01-13');

it('reprices the entries from the effective date on', () => {
  const repricing = planRepricing(buildHousehold({ entries }), change);

  expect(repricing.entries).toEqual(
    buildDailyEntries('2027-01-11', '2027-01-13', { rateMinor: 6400 }),
  );
});

it('reports the change to the balance', () => {
  expect(planRepricing(buildHousehold({ entries }), change).balanceChangeMinor).toBe(1200);
});

it('stops at the next rate change', () => {
  const rateChanges = [buildRateChange({ effectiveFrom: '2027-01-12', ratePerLitreMinor: 7000 })];

  const repricing = planRepricing(buildHousehold({ entries, rateChanges }), change);

  expect(repricing.entries.map((entry) => entry.date)).toEqual(['2027-01-11']);
});

it.each([
  ['with an overridden rate', { isRateOverridden: true }],
  ['without a delivery', { status: 'no_delivery' }],
  ['that has the rate already', { rateMinor: 6400 }],
  ['of another supplier', { supplierId: SECOND_SUPPLIER_ID }],
] as const)('skips an entry %s', (_title, overrides) => {
  const household = buildHousehold({ entries: [buildEntry(overrides)] });

  expect(planRepricing(household, change).entries).toEqual([]);
});
