import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { Platform, StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';

import { sizes, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface FigureInputProps extends Omit<TextInputProps, 'ref' | 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<{ focus: () => void }>;
  label: string;
  value: string;
  onBlur?: () => void;
}

/** A large number that can be tapped and typed, as wide as its text. */
export function FigureInput({
  ref,
  label,
  variant = 'figure',
  onBlur,
  ...inputProps
}: FigureInputProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<NativeTextInput>(null);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current?.focus() }));

  // Android applies selectTextOnFocus at the first layout while focused. This input resizes with
  // the first typed digit, which would be selected and then replaced by the second.
  const selectsManually = Platform.OS === 'android';

  function handleFocus() {
    setIsFocused(true);
    if (selectsManually) {
      inputRef.current?.setSelection(0, inputProps.value.length);
    }
  }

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
        ref={inputRef}
        aria-label={label}
        variant={variant}
        // A keypad without a decimal separator would turn a typed 1.5 into 15.
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus={!selectsManually}
        onFocus={handleFocus}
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
