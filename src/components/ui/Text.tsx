import {
  Text as NativeText,
  PixelRatio,
  Platform,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';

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
  const { lineHeight, ...fontStyle } = getFontStyle(variant, language);
  // Android limits the scale of the font size, but not that of a given line height.
  const usesFontLineHeight = Platform.OS === 'android' && PixelRatio.getFontScale() > 1;

  return (
    <NativeText
      maxFontSizeMultiplier={textVariants[variant].maxScale}
      style={[
        fontStyle,
        !usesFontLineHeight && { lineHeight },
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
