import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { Figure } from './Figure';
import { Text } from './Text';

const WAVE_HEIGHT = 18;
const WAVE_PATH = 'M0 11C45-1 110 1 175 9s130 8 185-6v15H0z';

interface HeroCardProps {
  label: string;
  figure: string;
  /** Lines under the figure. */
  notes?: readonly string[];
  action?: ReactNode;
  statistics: readonly { label: string; value: string }[];
}

export function HeroCard({ label, figure, notes = [], action, statistics }: HeroCardProps) {
  const { colors } = useTheme();

  return (
    <View style={[styles.card, { backgroundColor: colors.hero }]}>
      <View style={styles.top}>
        <View style={styles.headline}>
          <View accessible style={styles.figure}>
            <Text variant="sectionLabel" color="onHeroMuted">
              {label}
            </Text>
            <Figure color="onHero">{figure}</Figure>
          </View>
          {action}
        </View>
        {notes.map((note, index) => (
          <Text key={index} variant="caption" color="onHeroMuted" style={styles.note}>
            {note}
          </Text>
        ))}
      </View>
      <Svg
        width="100%"
        height={WAVE_HEIGHT}
        viewBox={`0 0 360 ${WAVE_HEIGHT}`}
        preserveAspectRatio="none"
        aria-hidden
      >
        <Path d={WAVE_PATH} fill={colors.heroWave} />
      </Svg>
      <View style={[styles.statistics, { backgroundColor: colors.heroWave }]}>
        {statistics.map((statistic) => (
          <View key={statistic.label} accessible style={styles.statistic}>
            <Text variant="caption" color="onHeroMuted">
              {statistic.label}
            </Text>
            <Text variant="title" color="onHero">
              {statistic.value}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero, overflow: 'hidden' },
  top: { paddingHorizontal: spacing.lg + spacing.xs, paddingTop: spacing.lg },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  figure: { maxWidth: '100%', gap: spacing.xxs },
  note: { marginTop: spacing.xxs },
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    // Overlaps the wave, so that rounding to device pixels leaves no seam.
    marginTop: -1,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  statistic: { flexGrow: 1, minWidth: '45%' },
});
