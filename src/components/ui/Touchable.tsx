import { useRef } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { opacities } from '@/constants/layout';
import { playSelectionHaptic } from '@/services/device/haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** If it returns a promise, further presses are ignored until that settles. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, pressed and disabled looks, and a haptic on selection. */
export function Touchable({ role = 'button', onPress, style, ...pressableProps }: TouchableProps) {
  // `disabled` arrives a render too late for a double tap, whose second write would take the Undo.
  const isPressPending = useRef(false);

  function handlePress() {
    if (isPressPending.current) {
      return;
    }
    if (pressableProps['aria-checked'] !== undefined) {
      playSelectionHaptic();
    }
    const result = onPress();
    if (result instanceof Promise) {
      isPressPending.current = true;
      void result.finally(() => {
        isPressPending.current = false;
      });
    }
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
