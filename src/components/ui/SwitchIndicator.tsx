import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durationsMs, radii } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 2;
const THUMB_SIZE = 26;
const THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** The look of a switch. The enclosing control has the role and takes the press. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: durationsMs.fast }) },
    ],
  }));

  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.inputBorder }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.switchThumb }, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radii.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
