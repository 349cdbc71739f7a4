import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/layout';
import type { LocalDate } from '@/domain/dates';
import type { DaySummary } from '@/domain/days';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/services/device/haptics';

import { DailyLitresChart } from './DailyLitresChart';

/** `days` has at least one day with milk. */
export function DailyLitresCard({ days }: { days: readonly DaySummary[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatLitres, formatTotals } = useFormatter();
  const [selectedDate, setSelectedDate] = useState<LocalDate>();

  const peakDay = days.reduce((peak, day) => (day.totalMl > peak.totalMl ? day : peak));
  const selectedDay = days.find((day) => day.date === selectedDate) ?? peakDay;
  const selectedIndex = days.indexOf(selectedDay);
  const selectedValue =
    selectedDay.totalMl > 0
      ? formatTotals(selectedDay)
      : t(`common.dayStatus.${selectedDay.status}`);
  const description = t('summary.chartDescription', {
    count: days.filter((day) => day.totalMl > 0).length,
    quantity: formatLitres(peakDay.totalMl),
    date: formatDate(peakDay.date),
  });

  function selectDay(day: DaySummary) {
    if (day !== selectedDay) {
      playSelectionHaptic();
      setSelectedDate(day.date);
    }
  }

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="title">
        {t('summary.chartTitle')}
      </Text>
      {/* The spacers keep the tooltip over its bar and inside the card. */}
      <View style={styles.tooltipTrack}>
        <View style={{ flex: selectedIndex }} />
        <View style={[styles.tooltip, { backgroundColor: colors.text }]}>
          <Text variant="captionStrong" color="background">
            {formatDate(selectedDay.date)} · {selectedValue}
          </Text>
        </View>
        <View style={{ flex: days.length - 1 - selectedIndex }} />
      </View>
      <DailyLitresChart
        label={description}
        days={days}
        maxMl={peakDay.totalMl}
        selectedDay={selectedDay}
        onSelect={selectDay}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  tooltipTrack: { flexDirection: 'row' },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control - spacing.xs,
  },
});
