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
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, pressed and disabled looks, and a haptic on selection. */
export function Touchable({ role = 'button', onPress, style, ...pressableProps }: TouchableProps) {
  function handlePress() {
    if (pressableProps['aria-checked'] !== undefined) {
      playSelectionHaptic();
    }
    onPress();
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
