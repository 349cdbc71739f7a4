import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

export function Card({ style, ...viewProps }: ViewProps) {
  const { colors } = useTheme();

  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, padding: spacing.lg },
});
