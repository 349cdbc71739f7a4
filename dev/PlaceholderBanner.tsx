import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';

/** The height of a standard 320×50 mobile banner. */
const BANNER_HEIGHT = 50;

export function PlaceholderBanner() {
  const { colors } = useTheme();

  return (
    <View style={[styles.banner, { backgroundColor: colors.surface }]}>
      <Text variant="caption" color="textMuted">
        Ad
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { height: BANNER_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
