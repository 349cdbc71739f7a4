import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { Icon, type IconName } from './Icon';
import { Text, type TextProps } from './Text';

interface IconLabelProps extends Pick<TextProps, 'variant' | 'color' | 'numberOfLines' | 'role'> {
  icon?: IconName;
  label: string;
}

/** A short text with a small icon before it. */
export function IconLabel({
  icon,
  label,
  variant = 'caption',
  color = 'textMuted',
  ...textProps
}: IconLabelProps) {
  return (
    <View style={styles.container}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant={variant} color={color} style={styles.label} {...textProps}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    flexShrink: 1,
  },
  label: { flexShrink: 1 },
});
