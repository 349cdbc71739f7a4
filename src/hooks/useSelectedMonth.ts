import { useState } from 'react';

import { getMonth, type Month } from '@/domain/dates';

import { useToday } from './useToday';

/** A screen's month. While it is the current month, it moves on when a new month begins. */
export function useSelectedMonth(): [Month, (month: Month) => void] {
  const currentMonth = getMonth(useToday());
  const [pastMonth, setPastMonth] = useState<Month>();

  function selectMonth(month: Month): void {
    setPastMonth(month === currentMonth ? undefined : month);
  }

  return [pastMonth ?? currentMonth, selectMonth];
}
