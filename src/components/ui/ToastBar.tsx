import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { durationsMs, radii, sizes, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { hideToast, useToastStore } from '@/stores/toastStore';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** The toast can appear under a finger, so the second half of a double tap must not reach it. */
const ACTION_DELAY_MS = 600;

/** Shows the toast of `showToast`. */
export function ToastBar() {
  const { colors } = useTheme();
  const toast = useToastStore((state) => state.toast);

  if (!toast) {
    return null;
  }
  const { message, action, shownAtMs } = toast;
  return (
    <Animated.View
      entering={FadeInDown.duration(durationsMs.normal)}
      style={[
        styles.bar,
        { backgroundColor: colors.text, boxShadow: `0 4px 12px ${colors.shadow}` },
      ]}
    >
      <Text color="background" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            if (Date.now() - shownAtMs >= ACTION_DELAY_MS) {
              hideToast();
              action.onPress();
            }
          }}
          style={styles.action}
        >
          <Text variant="bodyStrong" color="background">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
  },
});
