import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';

import { Text } from './Text';

interface RowValueProps {
  value: string;
  caption?: string;
  variant?: 'bodyStrong' | 'title';
  color?: ColorName;
}

/** A right-aligned figure for a row's `trailing`. */
export function RowValue({ value, caption, variant = 'bodyStrong', color }: RowValueProps) {
  return (
    <View style={styles.column}>
      <Text variant={variant} color={color} align="right" isTabular>
        {value}
      </Text>
      {caption ? (
        <Text variant="caption" color="textMuted" align="right">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexShrink: 1 },
});
