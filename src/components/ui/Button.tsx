import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'control' },
  tinted: { foreground: 'onPrimaryTint', background: 'primaryTint' },
  raised: { foreground: 'text', background: 'surfaceRaised' },
  destructive: { foreground: 'onPrimary', background: 'danger' },
  onHero: { foreground: 'hero', background: 'onHero' },
  text: { foreground: 'primary', background: null },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  /** `pill` suits a header or a hero card, and `inline` a text action at the end of a row. */
  shape?: 'block' | 'pill' | 'inline';
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  shape = 'block',
  isLoading = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        styles[shape],
        background && { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={foreground} />}
      <Text variant="bodyStrong" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  block: { minHeight: sizes.button, paddingHorizontal: spacing.lg, borderRadius: radii.control },
  pill: { paddingHorizontal: spacing.lg, borderRadius: radii.pill },
  inline: { justifyContent: 'flex-end' },
  label: { flexShrink: 1 },
});
