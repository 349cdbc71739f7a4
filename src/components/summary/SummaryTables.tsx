import { memo } from 'react';

import type { PeriodSummary } from '@/domain/summary';
import { useToday } from '@/hooks/useToday';

import { DaySection } from './DaySection';
import { PaymentSection } from './PaymentSection';
import { WeekSection } from './WeekSection';

/** Memoized, so that the screen can render these rows after its figures. */
export const SummaryTables = memo(function SummaryTables({ summary }: { summary: PeriodSummary }) {
  const today = useToday();

  return (
    <>
      {summary.totalMl > 0 && <WeekSection weeks={summary.weeks} today={today} />}
      <PaymentSection payments={summary.payments} />
      <DaySection days={summary.days} supplierId={summary.supplierId} />
    </>
  );
});
