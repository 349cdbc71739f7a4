import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { LocalDate } from '@/domain/dates';
import type { WeekSummary } from '@/domain/summary';
import { useFormatter } from '@/hooks/useFormatter';

import { TotalsRow } from './TotalsRow';

interface WeekSectionProps {
  weeks: readonly WeekSummary[];
  today: LocalDate;
}

export function WeekSection({ weeks, today }: WeekSectionProps) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const startedWeeks = weeks.filter((week) => week.range.from <= today || week.totalMl > 0);

  return (
    <>
      <SectionHeader title={t('summary.weeks')} />
      <RowGroup>
        {startedWeeks.map((week) => (
          <TotalsRow key={week.range.from} title={formatDateRange(week.range)} totals={week} />
        ))}
      </RowGroup>
    </>
  );
}
