import type { Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { getFontStyle, textVariants, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
  variant?: TextVariant;
}

/** An unframed input in the theme's type and colors. The enclosing field draws the focus. */
export function TextInput({ variant = 'input', style, ...inputProps }: TextInputProps) {
  const { colors, colorScheme, language } = useTheme();
  // Without lineHeight, which moves the text of a single-line input off center on iOS.
  const { fontFamily, fontSize, letterSpacing } = getFontStyle(variant, language);

  return (
    <NativeTextInput
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={textVariants[variant].maxScale}
      style={[styles.input, { fontFamily, fontSize, letterSpacing, color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
