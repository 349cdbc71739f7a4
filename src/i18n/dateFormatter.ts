import dayjs from 'dayjs';
import 'dayjs/locale/hi';
import type { TFunction } from 'i18next';

import {
  addDays,
  getDayOfMonth,
  getMonth,
  getMonthRange,
  getYear,
  isSameRange,
  type DateRange,
  type LocalDate,
  type Month,
} from '@/domain/dates';

import type { Language } from './languages';

/** A date outside the current year also shows its year. */
export interface DateFormatter {
  /** `23 Jan` */
  formatDate: (date: LocalDate) => string;
  /** `Sat, 23 Jan` */
  formatWeekdayDate: (date: LocalDate) => string;
  /** `Saturday, 23 January` */
  formatLongDate: (date: LocalDate) => string;
  /** `Today`, `Yesterday` or `Thu, 21 Jan` */
  formatRelativeDate: (date: LocalDate) => string;
  /** `23 Jan 2027`, for text that leaves the app. */
  formatFullDate: (date: LocalDate) => string;
  /** `1–7 Jan`, `28 Jan – 3 Feb` or `7 Jan` */
  formatDateRange: (range: DateRange) => string;
  /** `23 Jan` in any year, for use under a heading that has the year. */
  formatShortDate: (date: LocalDate) => string;
  /** `1–7 Jan` in any year, likewise. */
  formatShortDateRange: (range: DateRange) => string;
  /** `January` for a whole month, otherwise the date range. */
  formatPeriod: (range: DateRange) => string;
  /** `January 2027` */
  formatMonth: (month: Month) => string;
  /** `January` */
  formatMonthName: (month: Month) => string;
  /** `Jan` */
  formatShortMonthName: (month: Month) => string;
  /** `Monday` */
  formatWeekday: (isoWeekday: number) => string;
  /** `Mon` */
  formatShortWeekday: (isoWeekday: number) => string;
}

export function createDateFormatter(
  t: TFunction,
  language: Language,
  today: LocalDate,
): DateFormatter {
  function applyPattern(date: LocalDate | Month, pattern: string): string {
    return dayjs(date).locale(language).format(pattern);
  }

  function applyPatternWithYear(date: LocalDate | Month, pattern: string): string {
    return applyPattern(date, getYear(date) === getYear(today) ? pattern : `${pattern} YYYY`);
  }

  function applyWeekdayPattern(isoWeekday: number, pattern: string): string {
    return dayjs(today).day(isoWeekday).locale(language).format(pattern);
  }

  function formatDate(date: LocalDate): string {
    return applyPatternWithYear(date, 'D MMM');
  }

  function formatWeekdayDate(date: LocalDate): string {
    return applyPatternWithYear(date, 'ddd, D MMM');
  }

  function formatFullDate(date: LocalDate): string {
    return applyPattern(date, 'D MMM YYYY');
  }

  function formatRelativeDate(date: LocalDate): string {
    if (date === today) {
      return t('common.today');
    }
    return date === addDays(today, -1) ? t('common.yesterday') : formatWeekdayDate(date);
  }

  function formatShortDate(date: LocalDate): string {
    return applyPattern(date, 'D MMM');
  }

  /** Prefixes `endText` with the parts of the start date that differ from the end date. */
  function joinRange({ from, to }: DateRange, endText: string): string {
    if (from === to) {
      return endText;
    }
    if (getMonth(from) === getMonth(to)) {
      return `${getDayOfMonth(from)}–${endText}`;
    }
    const startText = getYear(from) === getYear(to) ? formatShortDate(from) : formatFullDate(from);
    return `${startText} – ${endText}`;
  }

  function formatDateRange(range: DateRange): string {
    return joinRange(range, formatDate(range.to));
  }

  function formatPeriod(range: DateRange): string {
    const isWholeMonth = isSameRange(range, getMonthRange(getMonth(range.from)));
    return isWholeMonth ? applyPatternWithYear(range.from, 'MMMM') : formatDateRange(range);
  }

  return {
    formatDate,
    formatWeekdayDate,
    formatLongDate: (date) => applyPatternWithYear(date, 'dddd, D MMMM'),
    formatRelativeDate,
    formatFullDate,
    formatDateRange,
    formatShortDate,
    formatShortDateRange: (range) => joinRange(range, formatShortDate(range.to)),
    formatPeriod,
    formatMonth: (month) => applyPattern(month, 'MMMM YYYY'),
    formatMonthName: (month) => applyPattern(month, 'MMMM'),
    formatShortMonthName: (month) => applyPattern(month, 'MMM'),
    formatWeekday: (isoWeekday) => applyWeekdayPattern(isoWeekday, 'dddd'),
    formatShortWeekday: (isoWeekday) => applyWeekdayPattern(isoWeekday, 'ddd'),
  };
}
