import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants/layout';

import { FieldFrame } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  hint?: string;
  error?: string;
  icon?: IconName;
  prefix?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  icon,
  prefix,
  trailing,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={label} hint={hint} error={error} isFocused={isFocused}>
      {icon && <Icon name={icon} color="textMuted" />}
      {prefix ? <Text variant="input">{prefix}</Text> : null}
      <TextInput
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
  multiline: { paddingVertical: spacing.md, textAlignVertical: 'top' },
});
