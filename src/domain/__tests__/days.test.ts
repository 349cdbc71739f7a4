import { buildEntry, buildHousehold, buildSupplier, TODAY } from '@test/factories';

import { summarizeDays } from '../days';
import type { Entry, Supplier } from '../records';

const YESTERDAY = '2027-01-22';
const MORNING = { session: 'morning' } as const;
const EVENING = { session: 'evening' } as const;
const NO_MORNING = { ...MORNING, status: 'no_delivery' } as const;
const NO_EVENING = { ...EVENING, status: 'no_delivery' } as const;

function getStatus(date: string, entries: Partial<Entry>[], supplier: Partial<Supplier> = {}) {
  const household = buildHousehold({
    suppliers: [buildSupplier({ sessions: 'both', scheduleStartDate: '2027-01-01', ...supplier })],
    entries: entries.map((entry) => buildEntry({ ...entry, date })),
  });
  return summarizeDays(household, { range: { from: date, to: date }, today: TODAY })[0]?.status;
}

it.each([
  ['logged', 'both deliveries', [MORNING, EVENING]],
  ['logged', 'a delivery and a no-delivery entry', [MORNING, NO_EVENING]],
  ['noDelivery', 'only no-delivery entries', [NO_MORNING, NO_EVENING]],
  ['partlyLogged', 'one of two expected entries', [MORNING]],
  ['notLogged', 'no entry', []],
])('reports %s for a past day with %s', (expected, _title, entries) => {
  expect(getStatus(YESTERDAY, entries)).toBe(expected);
});

it('does not report today as partly logged', () => {
  expect(getStatus(TODAY, [MORNING])).toBe('logged');
});

it.each([
  ['before the schedule started', { scheduleStartDate: TODAY }],
  ['on a weekday without delivery', { deliveryWeekdays: [1] }],
  ['from an archived supplier', { active: false }],
])('expects no entry %s', (_title, supplier) => {
  expect(getStatus(YESTERDAY, [], supplier)).toBe('empty');
});
