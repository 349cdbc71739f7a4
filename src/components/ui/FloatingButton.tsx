import { StyleSheet } from 'react-native';

import { sizes } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { Button, type ButtonProps } from './Button';

export function FloatingButton(buttonProps: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>) {
  const { colors } = useTheme();
  const boxShadow = `0 4px 12px ${colors.shadow}`;
  return <Button shape="pill" style={[styles.button, { boxShadow }]} {...buttonProps} />;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', minHeight: sizes.field },
});
