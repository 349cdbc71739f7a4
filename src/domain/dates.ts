import dayjs from 'dayjs';

/** A calendar date as `YYYY-MM-DD`. It has no time zone and sorts as a string. */
export type LocalDate = string;

/** A calendar month as `YYYY-MM`. */
export type Month = string;

/** A time of day as `HH:mm`. */
export type LocalTime = string;

/** Both ends are inclusive. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export const MIN_DATE: LocalDate = '2000-01-01';
export const MAX_DATE: LocalDate = '2100-12-31';
export const DAYS_PER_WEEK = 7;
export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const DATE_FORMAT = 'YYYY-MM-DD';
const MONTH_FORMAT = 'YYYY-MM';

/** Returns the date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return dayjs(instant).format(DATE_FORMAT);
}

export function isLocalDate(text: string | undefined): text is LocalDate {
  return dayjs(text).format(DATE_FORMAT) === text && text >= MIN_DATE && text <= MAX_DATE;
}

export function toLocalTime(instant: Date): LocalTime {
  return dayjs(instant).format('HH:mm');
}

/** Returns the instant at which the device's clock shows `time` on `date`. */
export function toInstant(date: LocalDate, time: LocalTime = '00:00'): Date {
  return dayjs(`${date}T${time}`).toDate();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return dayjs(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function addMonths(month: Month, monthCount: number): Month {
  return dayjs(month).add(monthCount, 'month').format(MONTH_FORMAT);
}

export function getMonth(date: LocalDate): Month {
  return date.slice(0, MONTH_FORMAT.length);
}

export function getYear(dateOrMonth: LocalDate | Month): number {
  return Number(dateOrMonth.slice(0, 4));
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(-2));
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date: LocalDate): number {
  return dayjs(date).day() || DAYS_PER_WEEK;
}

export function getMonthRange(month: Month): DateRange {
  return { from: `${month}-01`, to: `${month}-${dayjs(month).daysInMonth()}` };
}

/** Returns the Monday-to-Sunday week that contains `date`. */
export function getWeekRange(date: LocalDate): DateRange {
  const from = addDays(date, 1 - getIsoWeekday(date));
  return { from, to: addDays(from, DAYS_PER_WEEK - 1) };
}

export function isInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.from && date <= range.to;
}

export function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.from === second.from && first.to === second.to;
}

/** True for the months that can hold records. */
export function isSelectableMonth(month: Month, today: LocalDate): boolean {
  return month >= getMonth(MIN_DATE) && month <= getMonth(today);
}

export function listMonthsOfYear(year: number): Month[] {
  return Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index));
}

export function countDays(range: DateRange): number {
  // Noon exists on every date; midnight is skipped where daylight saving starts at 00:00.
  return dayjs(`${range.to}T12:00`).diff(`${range.from}T12:00`, 'day') + 1;
}

export function listDates(range: DateRange): LocalDate[] {
  const dates: LocalDate[] = [];
  for (let date = range.from; date <= range.to; date = addDays(date, 1)) {
    dates.push(date);
  }
  return dates;
}

/** Splits `range` into weeks that start on Monday. The outer weeks are clipped to it. */
export function listWeeks(range: DateRange): DateRange[] {
  const weeks: DateRange[] = [];
  let from = range.from;
  while (from <= range.to) {
    const sunday = getWeekRange(from).to;
    weeks.push({ from, to: sunday < range.to ? sunday : range.to });
    from = addDays(sunday, 1);
  }
  return weeks;
}

/** Joins ascending, distinct `dates` into ranges of consecutive days. */
export function joinConsecutiveDates(dates: readonly LocalDate[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const date of dates) {
    const lastRange = ranges.at(-1);
    if (lastRange && addDays(lastRange.to, 1) === date) {
      lastRange.to = date;
    } else {
      ranges.push({ from: date, to: date });
    }
  }
  return ranges;
}
