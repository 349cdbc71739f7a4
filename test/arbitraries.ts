import * as fc from 'fast-check';

import { addDays } from '@/domain/dates';
import { SESSIONS } from '@/domain/schedule';

import {
  buildEntry,
  buildHousehold,
  buildPayment,
  buildSecondSupplier,
  buildSupplier,
  SECOND_SUPPLIER_ID,
  SUPPLIER_ID,
  TODAY,
} from './factories';

export const PROPERTY_OPTIONS = { seed: 20_270_123, numRuns: 200 };

const supplierId = fc.constantFrom(SUPPLIER_ID, SECOND_SUPPLIER_ID);

/** Includes tomorrow, which a device in a later time zone can write. */
const date = fc.integer({ min: -100, max: 1 }).map((dayOffset) => addDays(TODAY, dayOffset));

const supplierFields = fc.record({
  active: fc.boolean(),
  initialBalanceMinor: fc.integer({ min: -500_000, max: 500_000 }),
});

const entry = fc
  .record({
    supplierId,
    date,
    session: fc.constantFrom(...SESSIONS),
    qtyMl: fc.integer({ min: 0, max: 400 }).map((stepCount) => stepCount * 50),
    rateMinor: fc.integer({ min: 1, max: 20_000 }),
  })
  .map((fields) => buildEntry({ ...fields, status: fields.qtyMl ? 'delivered' : 'no_delivery' }));

const payment = fc
  .record({ supplierId, date, amountMinor: fc.integer({ min: 1, max: 500_000 }) })
  .map(buildPayment);

export const householdArbitrary = fc
  .record({
    suppliers: fc.tuple(supplierFields.map(buildSupplier), supplierFields.map(buildSecondSupplier)),
    entries: fc.uniqueArray(entry, { selector: ({ id }) => id, maxLength: 60, size: 'max' }),
    payments: fc.array(payment, { maxLength: 12 }),
  })
  .map(buildHousehold);
