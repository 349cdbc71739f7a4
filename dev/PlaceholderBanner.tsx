import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';

/** The height of a standard 320×50 mobile banner. */
const BANNER_HEIGHT = 50;
const LABELS = { en: 'Ad', hi: 'विज्ञापन' };

export function PlaceholderBanner() {
  const { colors, language } = useTheme();

  return (
    <View
      style={[styles.banner, { backgroundColor: colors.background, borderColor: colors.border }]}
    >
      <Text variant="caption" color="textMuted">
        {LABELS[language]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    height: BANNER_HEIGHT,
    borderTopWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
