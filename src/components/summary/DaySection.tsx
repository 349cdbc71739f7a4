import { useTranslation } from 'react-i18next';

import { openEntryEditor } from '@/components/navigation/links';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { DaySummary } from '@/domain/days';
import { useFormatter } from '@/hooks/useFormatter';

import { TotalsRow } from './TotalsRow';

interface DaySectionProps {
  days: readonly DaySummary[];
  supplierId: string | undefined;
}

export function DaySection({ days, supplierId }: DaySectionProps) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatter();
  const listedDays = days.filter((day) => day.status !== 'empty').reverse();

  function renderDay(day: DaySummary) {
    const status = t(`common.dayStatus.${day.status}`);
    const rowProps = {
      title: formatWeekdayDate(day.date),
      onPress: () => openEntryEditor({ date: day.date, supplierId }),
    };
    if (day.totalMl === 0) {
      return (
        <Row
          key={day.date}
          titleVariant="body"
          trailing={<Text color="textMuted">{status}</Text>}
          {...rowProps}
        />
      );
    }
    const subtitle = day.status === 'partlyLogged' ? status : undefined;
    return <TotalsRow key={day.date} subtitle={subtitle} totals={day} {...rowProps} />;
  }

  if (listedDays.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('summary.days')} />
      <RowGroup>{listedDays.map(renderDay)}</RowGroup>
    </>
  );
}
