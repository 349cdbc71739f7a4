import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { Card } from './Card';

/** A card with a separator between its children. */
export function RowGroup({ children }: { children: ReactNode }) {
  const { colors } = useTheme();

  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && [styles.separated, { borderColor: colors.border }]}>{row}</View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, overflow: 'hidden' },
  separated: { borderTopWidth: 1 },
});
