import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { Tile } from '@/components/ui/Tile';
import type { DaySummary } from '@/domain/days';
import { sumEntries } from '@/domain/entries';
import { useFormatter } from '@/hooks/useFormatter';

const COUNTED_STATUSES = ['logged', 'partlyLogged', 'noDelivery', 'notLogged'] as const;

export function MonthTotals({ days }: { days: readonly DaySummary[] }) {
  const { t } = useTranslation();
  const { formatTotals } = useFormatter();

  const dayCounts = COUNTED_STATUSES.flatMap((status) => {
    const count = days.filter((day) => day.status === status).length;
    return count > 0 ? t(`calendar.dayCounts.${status}`, { count }) : [];
  });

  return (
    <Row
      leading={<Tile icon="water-outline" />}
      title={formatTotals(sumEntries(days.flatMap((day) => day.entries)))}
      titleVariant="title"
      subtitle={dayCounts.join(' · ')}
    />
  );
}
