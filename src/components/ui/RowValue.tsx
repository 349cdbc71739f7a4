import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ColorName } from '@/constants/colors';

import { Text } from './Text';

/** A longer caption wraps, so that it does not squeeze the row's title. */
const MAX_CAPTION_WIDTH_RATIO = 0.33;

interface RowValueProps {
  value: string;
  caption?: string;
  variant?: 'bodyStrong' | 'title';
  color?: ColorName;
}

/** A right-aligned figure for a row's `trailing`. */
export function RowValue({ value, caption, variant = 'bodyStrong', color }: RowValueProps) {
  const { width, fontScale } = useWindowDimensions();

  return (
    <View style={styles.column}>
      <Text variant={variant} color={color} align="right" isTabular>
        {value}
      </Text>
      {caption ? (
        <Text
          variant="caption"
          color="textMuted"
          align="right"
          style={{ maxWidth: width * MAX_CAPTION_WIDTH_RATIO * fontScale }}
        >
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexShrink: 1, alignItems: 'flex-end' },
});
