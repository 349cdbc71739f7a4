import { buildRateChange, buildSupplier, SECOND_SUPPLIER_ID } from '@test/factories';

import { getRateMinor } from '../rates';

const supplier = buildSupplier({ createdAt: '2026-10-10T06:00:00.000Z' });
const rateChanges = [
  buildRateChange({ effectiveFrom: '2026-10-16', ratePerLitreMinor: 6400 }),
  buildRateChange({
    effectiveFrom: '2026-11-01',
    ratePerLitreMinor: 9900,
    supplierId: SECOND_SUPPLIER_ID,
  }),
  buildRateChange({ effectiveFrom: '2026-12-01', ratePerLitreMinor: 6800 }),
];

it.each([
  ['before the supplier was created', '2026-10-01', 6000],
  ['on the day before a change', '2026-10-15', 6000],
  ['on the day of a change', '2026-10-16', 6400],
  ["after another supplier's change", '2026-11-02', 6400],
  ['after the latest change', '2027-01-01', 6800],
])('returns the rate in force %s', (_title, date, expected) => {
  expect(getRateMinor(supplier, rateChanges, date)).toBe(expected);
});
