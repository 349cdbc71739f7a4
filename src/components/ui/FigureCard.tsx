import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import { Card } from './Card';
import { Figure } from './Figure';
import { Text } from './Text';

interface FigureCardProps {
  label: string;
  figure: string;
  color?: ColorName;
  caption: string;
}

export function FigureCard({ label, figure, color, caption }: FigureCardProps) {
  return (
    <Card accessible style={styles.card}>
      <Text variant="sectionLabel" color="textMuted" align="center">
        {label}
      </Text>
      <Figure color={color} align="center">
        {figure}
      </Figure>
      <Text variant="caption" color="textMuted" align="center">
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs },
});
