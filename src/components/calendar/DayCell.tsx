import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes } from '@/constants/layout';
import { getDayOfMonth, type LocalDate } from '@/domain/dates';
import type { DaySummary } from '@/domain/days';
import { useDayLabel } from '@/hooks/useDayLabel';
import { useTheme } from '@/hooks/useTheme';

import { DayMark } from './DayMark';

interface DayCellProps {
  day: DaySummary;
  today: LocalDate;
  onPress: () => void;
}

export function DayCell({ day, today, onPress }: DayCellProps) {
  const { colors } = useTheme();
  const label = useDayLabel(day);
  const isToday = day.date === today;

  return (
    <Touchable
      aria-label={label}
      disabled={day.date > today}
      onPress={onPress}
      style={[styles.cell, isToday && { borderColor: colors.primary }]}
    >
      <Text variant="bodyStrong" color={isToday ? 'primary' : 'text'} maxFontSizeMultiplier={1.5}>
        {getDayOfMonth(day.date)}
      </Text>
      <DayMark status={day.status} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.button,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
});
