import { getIsoWeekday, listDates, type LocalDate } from '@/domain/dates';
import type { Entry, Household } from '@/domain/records';

import {
  buildEntry,
  buildPayment,
  buildRateChange,
  buildSecondSupplier,
  buildSupplier,
  SECOND_SUPPLIER_ID,
} from './factories';

const FIRST_DATE = '2026-11-24';
const RATE_CHANGE_DATE = '2026-12-16';
const NO_DELIVERY_DATES = ['2026-12-09', '2026-12-10'];
const MISSED_DATES = ['2026-12-22', '2026-12-23'];

function buildDayEntries(date: LocalDate): Entry[] {
  const rateMinor = date < RATE_CHANGE_DATE ? 6000 : 6400;
  const deliveries: Partial<Entry>[] = [
    date === '2026-12-14'
      ? { rateMinor, qtyMl: 2000, note: 'Extra for the festival' }
      : { rateMinor },
  ];
  if (date !== '2026-12-24') {
    deliveries.push({ rateMinor, session: 'evening', qtyMl: 500 });
  }
  if ([1, 3, 5].includes(getIsoWeekday(date))) {
    deliveries.push({ supplierId: SECOND_SUPPLIER_ID, rateMinor: 7200, qtyMl: 750 });
  }
  const overrides: Partial<Entry> = NO_DELIVERY_DATES.includes(date)
    ? { status: 'no_delivery', qtyMl: 0 }
    : {};
  return deliveries.map((delivery) => buildEntry({ ...delivery, ...overrides, date }));
}

/** A month of two suppliers, with a rate change, a holiday, missed days and payments. */
export const TYPICAL_HOUSEHOLD: Partial<Household> = {
  suppliers: [
    buildSupplier({
      sessions: 'both',
      defaultEveningQtyMl: 500,
      initialBalanceMinor: 124_000,
      scheduleStartDate: FIRST_DATE,
      createdAt: `${FIRST_DATE}T06:00:00.000Z`,
    }),
    buildSecondSupplier({
      scheduleStartDate: FIRST_DATE,
      createdAt: `${FIRST_DATE}T07:00:00.000Z`,
    }),
  ],
  rateChanges: [buildRateChange({ effectiveFrom: RATE_CHANGE_DATE })],
  entries: listDates({ from: FIRST_DATE, to: '2026-12-25' })
    .filter((date) => !MISSED_DATES.includes(date))
    .flatMap(buildDayEntries),
  payments: [
    buildPayment({ date: '2026-11-25', amountMinor: 124_000, note: 'Cleared the notebook' }),
    buildPayment({
      date: '2026-12-02',
      amountMinor: 63_000,
      method: 'wallet',
      periodFrom: FIRST_DATE,
      periodTo: '2026-11-30',
    }),
    buildPayment({
      date: '2026-12-10',
      amountMinor: 63_000,
      periodFrom: '2026-12-01',
      periodTo: '2026-12-07',
    }),
    buildPayment({
      supplierId: SECOND_SUPPLIER_ID,
      date: '2026-12-01',
      amountMinor: 120_000,
      method: 'bank',
      periodFrom: '2026-12-01',
      periodTo: '2026-12-31',
    }),
  ],
};

/** The longest names and notes, and amounts of ten lakh. */
export const EXTREME_HOUSEHOLD: Partial<Household> = {
  suppliers: [
    buildSupplier({
      name: 'Shree Mahalakshmi Cooperative Dairy Farm',
      sessions: 'both',
      defaultQtyMl: 20_000,
      defaultEveningQtyMl: 12_750,
      ratePerLitreMinor: 125_075,
      initialBalanceMinor: 100_000_000,
    }),
    buildSecondSupplier({
      name: 'श्री कृष्ण गोपाल दुग्ध उत्पादक सहकारी',
      initialBalanceMinor: -100_000_000,
    }),
  ],
  entries: listDates({ from: '2026-12-14', to: '2026-12-25' }).map((date) =>
    buildEntry({
      date,
      qtyMl: 19_750,
      rateMinor: 1_250_075,
      isRateOverridden: true,
      note: 'For the wedding guests. '.repeat(8).trim(),
    }),
  ),
  payments: [
    buildPayment({
      amountMinor: 10_000_000,
      method: 'wallet',
      periodFrom: '2025-11-28',
      periodTo: '2026-12-25',
    }),
  ],
};
