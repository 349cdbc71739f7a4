import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { sizes } from '@/constants/layout';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function IconButton({ icon, label, color, style, ...touchableProps }: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={24} color={touchableProps.disabled ? 'textMuted' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
