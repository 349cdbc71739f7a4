import { buildEntry, buildHousehold, buildRateChange, buildSupplier, TODAY } from '@test/factories';

import { listDates } from '../dates';
import { listMissedEntries, listUnloggedEntries } from '../fill';

describe('listMissedEntries', () => {
  it('covers the 31 days before today', () => {
    const household = buildHousehold({
      suppliers: [buildSupplier({ scheduleStartDate: '2026-01-01' })],
    });

    const dates = listMissedEntries(household, TODAY).map((entry) => entry.date);

    expect(dates).toEqual(listDates({ from: '2026-12-23', to: '2027-01-22' }));
  });

  it("prices each entry at its own day's rate", () => {
    const household = buildHousehold({
      suppliers: [buildSupplier({ scheduleStartDate: '2027-01-21' })],
      rateChanges: [buildRateChange({ effectiveFrom: '2027-01-22' })],
    });

    expect(listMissedEntries(household, TODAY).map((entry) => entry.amountMinor)).toEqual([
      6000, 6400,
    ]);
  });

  it('lists only the session that has no entry', () => {
    const household = buildHousehold({
      suppliers: [
        buildSupplier({
          sessions: 'both',
          defaultEveningQtyMl: 500,
          scheduleStartDate: '2027-01-22',
        }),
      ],
      entries: [buildEntry({ date: '2027-01-22', status: 'no_delivery' })],
    });

    expect(listMissedEntries(household, TODAY)).toMatchObject([{ session: 'evening', qtyMl: 500 }]);
  });
});

describe('listUnloggedEntries', () => {
  it('follows the delivery weekdays before the schedule started', () => {
    const suppliers = [buildSupplier({ deliveryWeekdays: [1, 5] })];

    const entries = listUnloggedEntries(buildHousehold({ suppliers }), suppliers, {
      from: '2027-01-04',
      to: '2027-01-10',
    });

    expect(entries.map((entry) => entry.date)).toEqual(['2027-01-04', '2027-01-08']);
  });
});
