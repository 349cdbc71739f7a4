import { useState } from 'react';

import { groupBy, toggleItem } from '@/domain/collections';
import type { LocalDate } from '@/domain/dates';
import type { EntryData } from '@/domain/records';

interface FillDay {
  date: LocalDate;
  entries: EntryData[];
  isSelected: boolean;
}

export interface FillSelection {
  days: FillDay[];
  toggleDate: (date: LocalDate) => void;
}

/** Groups `entries` by day. Every day starts selected, also one that appears later. */
export function useFillSelection(entries: readonly EntryData[]): FillSelection {
  const [excludedDates, setExcludedDates] = useState<LocalDate[]>([]);

  const days = [...groupBy(entries, (entry) => entry.date)].map(([date, dayEntries]) => ({
    date,
    entries: dayEntries,
    isSelected: !excludedDates.includes(date),
  }));

  return { days, toggleDate: (date) => setExcludedDates(toggleItem(excludedDates, date)) };
}
