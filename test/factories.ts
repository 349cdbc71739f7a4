import { listDates, type LocalDate } from '@/domain/dates';
import { computeAmountMinor } from '@/domain/money';
import {
  getEntryId,
  getRateChangeId,
  type Entry,
  type Household,
  type Payment,
  type RateChange,
  type Settings,
  type Supplier,
} from '@/domain/records';

/** A Saturday. */
export const TODAY = '2027-01-23';
export const SUPPLIER_ID = '11111111-1111-4111-8111-111111111111';
export const SECOND_SUPPLIER_ID = '22222222-2222-4222-8222-222222222222';

let paymentCount = 0;

/** Delivers 1,000 ml every morning at 60.00, from `TODAY`. */
export function buildSupplier(overrides: Partial<Supplier> = {}): Supplier {
  return {
    id: SUPPLIER_ID,
    syncState: 'synced',
    name: 'Green Valley Dairy',
    ratePerLitreMinor: 6000,
    defaultQtyMl: 1000,
    defaultEveningQtyMl: null,
    sessions: 'morning',
    deliveryWeekdays: [1, 2, 3, 4, 5, 6, 7],
    scheduleStartDate: TODAY,
    initialBalanceMinor: 0,
    active: true,
    createdAt: '2026-10-01T06:00:00.000Z',
    ...overrides,
  };
}

/** Delivers 750 ml on Monday, Wednesday and Friday mornings at 72.00, from `TODAY`. */
export function buildSecondSupplier(overrides: Partial<Supplier> = {}): Supplier {
  return buildSupplier({
    id: SECOND_SUPPLIER_ID,
    name: 'Corner Milk Shop',
    ratePerLitreMinor: 7200,
    defaultQtyMl: 750,
    deliveryWeekdays: [1, 3, 5],
    createdAt: '2026-10-01T07:00:00.000Z',
    ...overrides,
  });
}

/** Derives `id` and `amountMinor` from the other fields. */
export function buildEntry(overrides: Partial<Entry> = {}): Entry {
  const entry = {
    syncState: 'synced',
    supplierId: SUPPLIER_ID,
    date: TODAY,
    session: 'morning',
    status: 'delivered',
    qtyMl: overrides.status === 'no_delivery' ? 0 : 1000,
    rateMinor: 6000,
    isRateOverridden: false,
    note: '',
    ...overrides,
  } as const;
  const amountMinor = computeAmountMinor(entry.qtyMl, entry.rateMinor);
  return { id: getEntryId(entry), amountMinor, ...entry };
}

/** One entry for each date from `from` to `to`. */
export function buildDailyEntries(
  from: LocalDate,
  to: LocalDate,
  overrides: Partial<Entry> = {},
): Entry[] {
  return listDates({ from, to }).map((date) => buildEntry({ ...overrides, date }));
}

export function buildPayment(overrides: Partial<Payment> = {}): Payment {
  paymentCount += 1;
  return {
    id: `aaaaaaaa-aaaa-4aaa-8aaa-${String(paymentCount).padStart(12, '0')}`,
    syncState: 'synced',
    supplierId: SUPPLIER_ID,
    date: TODAY,
    amountMinor: 50_000,
    method: 'cash',
    periodFrom: null,
    periodTo: null,
    note: '',
    createdAt: '2027-01-01T06:00:00.000Z',
    ...overrides,
  };
}

export function buildRateChange(overrides: Partial<RateChange> = {}): RateChange {
  const rateChange = {
    syncState: 'synced',
    supplierId: SUPPLIER_ID,
    ratePerLitreMinor: 6400,
    effectiveFrom: TODAY,
    ...overrides,
  } as const;
  return { id: getRateChangeId(rateChange), ...rateChange };
}

export function buildSettings(overrides: Partial<Settings> = {}): Settings {
  return {
    currency: 'INR',
    reminder: { enabled: false, morningTime: '08:00', eveningEnabled: false, eveningTime: '20:00' },
    ...overrides,
  };
}

/** Sorts the records into the order that `Household` documents. */
export function buildHousehold({
  settings = buildSettings(),
  suppliers = [buildSupplier()],
  rateChanges = [],
  entries = [],
  payments = [],
}: Partial<Household> = {}): Household {
  return {
    settings,
    suppliers,
    rateChanges: [...rateChanges].sort((a, b) => a.effectiveFrom.localeCompare(b.effectiveFrom)),
    entries: [...entries].sort(
      (a, b) => a.date.localeCompare(b.date) || b.session.localeCompare(a.session),
    ),
    payments,
  };
}
