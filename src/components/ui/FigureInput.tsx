import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface FigureInputProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  onBlur?: () => void;
}

/** A large number that can be tapped and typed, as wide as its text. */
export function FigureInput({
  label,
  variant = 'figure',
  onBlur,
  ...inputProps
}: FigureInputProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={[styles.container, isFocused && { borderColor: colors.primary }]}>
      {/* An invisible copy of the text gives the input its size. */}
      <Text variant={variant} numberOfLines={1} isTabular aria-hidden style={styles.sizer}>
        {inputProps.value || inputProps.placeholder}
      </Text>
      <TextInput
        aria-label={label}
        variant={variant}
        // A keypad without a decimal separator would turn a typed 1.5 into 15.
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={styles.input}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget + 2,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  sizer: { opacity: 0, paddingHorizontal: spacing.xxs },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
  },
});
