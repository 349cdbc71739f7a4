// The Jest factories, on a date in the past: the real server refuses a record with a future date.
import type { Entry, Household, Payment, RateChange, Supplier } from '@/domain/records';
import * as factories from '@test/factories';

export { buildDailyEntries, buildSettings, SECOND_SUPPLIER_ID, SUPPLIER_ID } from '@test/factories';

/** A Saturday. Every phone's clock starts on this date, unless a test sets the `now` option. */
export const TODAY = '2026-12-26';

export function buildSupplier(overrides: Partial<Supplier> = {}): Supplier {
  return factories.buildSupplier({ scheduleStartDate: TODAY, ...overrides });
}

export function buildSecondSupplier(overrides: Partial<Supplier> = {}): Supplier {
  return factories.buildSecondSupplier({ scheduleStartDate: TODAY, ...overrides });
}

export function buildEntry(overrides: Partial<Entry> = {}): Entry {
  return factories.buildEntry({ date: TODAY, ...overrides });
}

export function buildPayment(overrides: Partial<Payment> = {}): Payment {
  return factories.buildPayment({ date: TODAY, createdAt: `${TODAY}T00:00:00.000Z`, ...overrides });
}

export function buildRateChange(overrides: Partial<RateChange> = {}): RateChange {
  return factories.buildRateChange({ effectiveFrom: TODAY, ...overrides });
}

export function buildHousehold(overrides: Partial<Household> = {}): Household {
  return factories.buildHousehold({ suppliers: [buildSupplier()], ...overrides });
}
