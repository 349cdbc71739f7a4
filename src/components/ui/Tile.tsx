import { StyleSheet, View } from 'react-native';

import { tones, type Tone } from '@/constants/colors';
import { radii, sizes } from '@/constants/layout';
import { useIsCompactLayout, useIsLargeTextLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TileProps {
  icon?: IconName;
  /** Shown when there is no `icon`. */
  initials?: string;
  tone?: Tone;
}

/** The tinted square that leads a row. It is decoration, so it makes way for large text. */
export function Tile({ icon, initials, tone = 'primary' }: TileProps) {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const isLargeText = useIsLargeTextLayout();
  const { foreground, background } = tones[tone];

  if (isLargeText) {
    return null;
  }
  return (
    <View
      aria-hidden
      style={[styles.tile, isCompact && styles.compact, { backgroundColor: colors[background] }]}
    >
      {icon ? (
        <Icon name={icon} color={foreground} />
      ) : (
        <Text
          variant={isCompact ? 'captionStrong' : 'bodyStrong'}
          color={foreground}
          allowFontScaling={false}
          numberOfLines={1}
        >
          {initials}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  compact: { width: sizes.compactTile, height: sizes.compactTile, borderRadius: radii.control - 2 },
});
