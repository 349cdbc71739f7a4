/** @jest-environment ./test/timeZoneEnvironment.js */
import { TODAY } from '@test/factories';

import { i18n } from '..';
import { createDateFormatter } from '../dateFormatter';
import { createNumberFormatter } from '../numberFormatter';

const t = i18n.getFixedT('en');

it.each([
  ['en-IN', 'INR', 100_000_000, '₹10,00,000.00'],
  ['en-US', 'USD', 100_000_000, '$1,000,000.00'],
  ['en-IN', 'INR', -30_281, '−₹302.81'],
  ['en-US', 'PKR', 22_050, 'PKR\u00A0220.50'],
  ['en-US', 'KWD', 455, 'KWD\u00A00.455'],
  ['en-US', 'UGX', 1850, 'UGX\u00A01,850'],
])('formats money in %s, %s: %i as %s', (locale, currency, amountMinor, expected) => {
  expect(createNumberFormatter(t, locale, currency).formatMoney(amountMinor)).toBe(expected);
});

it.each([
  ['2027-01-07', '2027-01-07', '7 Jan'],
  ['2027-01-01', '2027-01-07', '1–7 Jan'],
  ['2027-01-28', '2027-02-03', '28 Jan – 3 Feb'],
  ['2026-12-28', '2027-01-03', '28 Dec 2026 – 3 Jan'],
  ['2027-01-01', '2027-01-31', 'January'],
  ['2026-12-01', '2026-12-31', 'December 2026'],
])('formats the period from %s to %s as %s', (from, to, expected) => {
  expect(createDateFormatter(t, 'en', TODAY).formatPeriod({ from, to })).toBe(expected);
});

it('shows a date unchanged in a zone behind UTC', () => {
  setTimeZone('America/Toronto');

  expect(createDateFormatter(t, 'en', '2026-08-15').formatLongDate('2026-08-01')).toBe(
    'Saturday, 1 August',
  );
});
