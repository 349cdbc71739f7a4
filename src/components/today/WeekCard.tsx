import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayGrid } from '@/components/calendar/DayGrid';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { getWeekRange } from '@/domain/dates';
import { summarizeDays } from '@/domain/days';
import { selectEntries, sumEntries } from '@/domain/entries';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import { useToday } from '@/hooks/useToday';

export function WeekCard() {
  const { t } = useTranslation();
  const { formatTotals } = useFormatter();
  const household = useHousehold();
  const today = useToday();
  const range = getWeekRange(today);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="bodyStrong">
          {t('today.thisWeek')}
        </Text>
        <Text variant="captionStrong" color="textMuted">
          {formatTotals(sumEntries(selectEntries(household, range)))}
        </Text>
      </View>
      <DayGrid days={summarizeDays(household, { range, today })} today={today} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
});
