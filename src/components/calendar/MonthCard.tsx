import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Card } from '@/components/ui/Card';
import { MonthSwitcher } from '@/components/ui/MonthSwitcher';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { addMonths, isSelectableMonth, type Month } from '@/domain/dates';
import type { DaySummary } from '@/domain/days';
import { useToday } from '@/hooks/useToday';

import { DayGrid } from './DayGrid';
import { DayMark } from './DayMark';

const LEGEND_STATUSES = ['logged', 'partlyLogged', 'noDelivery'] as const;
const MIN_SWIPE_DISTANCE = 32;
const MAX_VERTICAL_DRIFT = 20;

interface MonthCardProps {
  month: Month;
  days: readonly DaySummary[];
  supplierId: string | undefined;
  onMonthChange: (month: Month) => void;
}

export function MonthCard({ month, days, supplierId, onMonthChange }: MonthCardProps) {
  const { t } = useTranslation();
  const today = useToday();

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .failOffsetY([-MAX_VERTICAL_DRIFT, MAX_VERTICAL_DRIFT])
    .withTestId('month-swipe')
    .onEnd(({ translationX }, isSuccessful) => {
      const nextMonth = addMonths(month, translationX < 0 ? 1 : -1);
      if (isSuccessful && isSelectableMonth(nextMonth, today)) {
        onMonthChange(nextMonth);
      }
    });

  return (
    <Card style={styles.card}>
      <MonthSwitcher value={month} onChange={onMonthChange} />
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false}>
          <DayGrid days={days} today={today} supplierId={supplierId} />
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.legend}>
        {LEGEND_STATUSES.map((status) => (
          <View key={status} style={styles.legendItem}>
            <DayMark status={status} />
            <Text variant="caption" color="textMuted">
              {t(`common.dayStatus.${status}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
