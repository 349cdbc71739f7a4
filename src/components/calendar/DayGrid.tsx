import { StyleSheet, View } from 'react-native';

import { openEntryEditor } from '@/components/navigation/links';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { groupBy } from '@/domain/collections';
import { DAYS_PER_WEEK, getWeekRange, ISO_WEEKDAYS, type LocalDate } from '@/domain/dates';
import type { DaySummary } from '@/domain/days';
import { useFormatter } from '@/hooks/useFormatter';

import { DayCell } from './DayCell';

interface DayGridProps {
  days: readonly DaySummary[];
  today: LocalDate;
  supplierId?: string;
}

/** Consecutive days in Monday-first rows. A day opens the entry editor. */
export function DayGrid({ days, today, supplierId }: DayGridProps) {
  const { formatShortWeekday } = useFormatter();
  const weeks = [...groupBy(days, (day) => getWeekRange(day.date).from).values()];

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {ISO_WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="micro"
            color="textMuted"
            align="center"
            style={styles.column}
          >
            {formatShortWeekday(weekday)}
          </Text>
        ))}
      </View>
      {weeks.map((weekDays, index) => (
        <View key={index} style={[styles.week, index === 0 && styles.firstWeek]}>
          {weekDays.map((day) => (
            <View key={day.date} style={styles.column}>
              <DayCell
                day={day}
                today={today}
                onPress={() => openEntryEditor({ date: day.date, supplierId })}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xxs },
  week: { flexDirection: 'row' },
  firstWeek: { justifyContent: 'flex-end' },
  column: { width: `${100 / DAYS_PER_WEEK}%` },
});
