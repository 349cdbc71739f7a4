import { getIsoWeekday, isInRange, listDates, type LocalDate } from '@/domain/dates';
import type { Entry, Household } from '@/domain/records';

import {
  buildEntry,
  buildHousehold,
  buildPayment,
  buildRateChange,
  buildSecondSupplier,
  buildSupplier,
  SECOND_SUPPLIER_ID,
  SUPPLIER_ID,
} from './factories';

const PERIOD = { from: '2026-10-01', to: '2026-12-31' };
const HOLIDAY = { from: '2026-11-06', to: '2026-11-12' };
const RATE_CHANGE_DATE = '2026-10-16';

// prettier-ignore
export const EXPECTED_MONTHS = [
  { supplierId: SUPPLIER_ID,        month: '2026-10', openingBalanceMinor: 124_000, totalMl: 46_500, totalMinor: 288_600, paidMinor: 124_000, closingBalanceMinor: 288_600 },
  { supplierId: SUPPLIER_ID,        month: '2026-11', openingBalanceMinor: 288_600, totalMl: 34_500, totalMinor: 220_800, paidMinor: 288_600, closingBalanceMinor: 220_800 },
  { supplierId: SUPPLIER_ID,        month: '2026-12', openingBalanceMinor: 220_800, totalMl: 45_500, totalMinor: 291_200, paidMinor: 500_000, closingBalanceMinor: 12_000 },
  { supplierId: SECOND_SUPPLIER_ID, month: '2026-10', openingBalanceMinor: 0,       totalMl: 9750,   totalMinor: 69_719,  paidMinor: 100_000, closingBalanceMinor: -30_281 },
  { supplierId: SECOND_SUPPLIER_ID, month: '2026-11', openingBalanceMinor: -30_281, totalMl: 7500,   totalMinor: 53_630,  paidMinor: 0,       closingBalanceMinor: 23_349 },
  { supplierId: SECOND_SUPPLIER_ID, month: '2026-12', openingBalanceMinor: 23_349,  totalMl: 9750,   totalMinor: 69_719,  paidMinor: 90_000,  closingBalanceMinor: 3068 },
];

function buildDayEntries(date: LocalDate): Entry[] {
  const rateMinor = date < RATE_CHANGE_DATE ? 6000 : 6400;
  const deliveries: Partial<Entry>[] = [
    { session: 'morning', qtyMl: 1000, rateMinor },
    { session: 'evening', qtyMl: 500, rateMinor },
  ];
  if ([1, 3, 5].includes(getIsoWeekday(date))) {
    deliveries.push({ supplierId: SECOND_SUPPLIER_ID, qtyMl: 750, rateMinor: 7150 });
  }

  return deliveries.map((delivery) => {
    const isSkipped =
      isInRange(date, HOLIDAY) || (date === '2026-12-19' && delivery.session === 'morning');
    return buildEntry(
      isSkipped ? { ...delivery, date, status: 'no_delivery', qtyMl: 0 } : { ...delivery, date },
    );
  });
}

/** Two suppliers from October to December 2026, with the records dated up to `lastDate`. */
export function buildThreeMonthHousehold(lastDate = PERIOD.to): Household {
  const payments = [
    buildPayment({ date: '2026-10-05', amountMinor: 124_000 }),
    buildPayment({ date: '2026-11-02', amountMinor: 288_600 }),
    buildPayment({ date: '2026-12-03', amountMinor: 500_000 }),
    buildPayment({ supplierId: SECOND_SUPPLIER_ID, date: '2026-10-01', amountMinor: 100_000 }),
    buildPayment({ supplierId: SECOND_SUPPLIER_ID, date: '2026-12-20', amountMinor: 90_000 }),
  ];

  return buildHousehold({
    suppliers: [
      buildSupplier({
        sessions: 'both',
        defaultEveningQtyMl: 500,
        initialBalanceMinor: 124_000,
        scheduleStartDate: PERIOD.from,
      }),
      buildSecondSupplier({ ratePerLitreMinor: 7150, scheduleStartDate: PERIOD.from }),
    ],
    rateChanges: [buildRateChange({ effectiveFrom: RATE_CHANGE_DATE })],
    entries: listDates({ from: PERIOD.from, to: lastDate }).flatMap(buildDayEntries),
    payments: payments.filter((payment) => payment.date <= lastDate),
  });
}
