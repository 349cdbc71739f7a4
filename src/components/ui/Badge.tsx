import { StyleSheet, View } from 'react-native';

import { tones, type Tone } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import type { IconName } from './Icon';
import { IconLabel } from './IconLabel';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Badge({ label, icon, tone = 'neutral' }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <IconLabel icon={icon} label={label} variant="captionStrong" color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    borderRadius: radii.pill,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs + 1,
  },
});
