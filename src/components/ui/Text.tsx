import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { getFontStyle, textVariants, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives all digits one width, for columns of numbers. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps) {
  const { colors, language } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={textVariants[variant].maxScale}
      style={[
        getFontStyle(variant, language),
        { color: colors[color], textAlign: align },
        variant === 'sectionLabel' && styles.uppercase,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  uppercase: { textTransform: 'uppercase' },
  tabular: { fontVariant: ['tabular-nums'] },
});
