import {
  addDays,
  addMonths,
  DAYS_PER_WEEK,
  getMonth,
  getMonthRange,
  getWeekRange,
  type DateRange,
  type LocalDate,
} from './dates';

export const RANGE_PRESETS = ['lastWeek', 'thisMonth', 'lastMonth'] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number];

/** No preset extends past `today`. */
export function getPresetRange(preset: RangePreset, today: LocalDate): DateRange {
  switch (preset) {
    case 'lastWeek':
      return getWeekRange(addDays(today, -DAYS_PER_WEEK));
    case 'thisMonth':
      return { from: getMonthRange(getMonth(today)).from, to: today };
    case 'lastMonth':
      return getMonthRange(addMonths(getMonth(today), -1));
  }
}
