import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { spacing } from '@/constants/layout';
import type { DaySummary } from '@/domain/days';
import { sumEntries } from '@/domain/entries';
import { useFormatter } from '@/hooks/useFormatter';

const COUNTED_STATUSES = ['logged', 'partlyLogged', 'noDelivery', 'notLogged'] as const;

export function MonthTotals({ days }: { days: readonly DaySummary[] }) {
  const { t } = useTranslation();
  const { formatTotals } = useFormatter();
  const totals = sumEntries(days.flatMap((day) => day.entries));
  const dayCounts = COUNTED_STATUSES.map((status) => ({
    status,
    count: days.filter((day) => day.status === status).length,
  })).filter(({ count }) => count > 0);

  return (
    <Row leading={<Tile icon="water-outline" />} title={formatTotals(totals)} titleVariant="title">
      <View style={styles.counts}>
        {dayCounts.map(({ status, count }) => (
          <Text key={status} variant="caption" color="textMuted" style={styles.count}>
            {t(`calendar.dayCounts.${status}`, { count })}
          </Text>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  count: { minWidth: '42%' },
});
