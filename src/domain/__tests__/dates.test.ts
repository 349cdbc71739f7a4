/** @jest-environment ./test/timeZoneEnvironment.js */
import {
  countDays,
  getWeekRange,
  isLocalDate,
  joinConsecutiveDates,
  listDates,
  listWeeks,
  toLocalDate,
} from '../dates';

it('dates 05:00 in Kolkata by the local day, not the UTC day', () => {
  expect(toLocalDate(new Date('2026-10-31T23:30:00Z'))).toBe('2026-11-01');
});

describe.each([
  ['Europe/London', ['2026-10-24', '2026-10-25', '2026-10-26']],
  ['America/Santiago', ['2026-09-05', '2026-09-06', '2026-09-07']],
] as const)('across a clock change in %s', (timeZone, dates) => {
  const range = { from: dates[0], to: dates[2] };

  it('lists each date once', () => {
    setTimeZone(timeZone);

    expect(listDates(range)).toEqual(dates);
  });

  it('counts each date once', () => {
    setTimeZone(timeZone);

    expect(countDays(range)).toBe(3);
  });
});

it('puts a Sunday at the end of its week', () => {
  expect(getWeekRange('2027-01-24')).toEqual({ from: '2027-01-18', to: '2027-01-24' });
});

it('clips the outer weeks of a range', () => {
  expect(listWeeks({ from: '2026-11-01', to: '2026-11-09' })).toEqual([
    { from: '2026-11-01', to: '2026-11-01' },
    { from: '2026-11-02', to: '2026-11-08' },
    { from: '2026-11-09', to: '2026-11-09' },
  ]);
});

it('joins consecutive dates across a month end', () => {
  expect(joinConsecutiveDates(['2026-10-31', '2026-11-01', '2026-11-03'])).toEqual([
    { from: '2026-10-31', to: '2026-11-01' },
    { from: '2026-11-03', to: '2026-11-03' },
  ]);
});

it.each([undefined, '', 'today', '2027-02-30', '2027-1-5', '9999-01-01'])(
  'refuses %s as a date',
  (text) => {
    expect(isLocalDate(text)).toBe(false);
  },
);
