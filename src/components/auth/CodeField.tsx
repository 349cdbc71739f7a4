import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { radii, spacing } from '@/constants/layout';
import { CODE_LENGTH, extractCode } from '@/domain/credentials';
import { useTheme } from '@/hooks/useTheme';

const BOX_HEIGHT = 58;

interface CodeFieldProps {
  value: string;
  error: string | undefined;
  onChange: (code: string) => void;
}

/** One transparent input lies over the boxes, so that paste and autofill fill them all. */
export function CodeField({ value, error, onChange }: CodeFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  /** A whole code that is pasted or autofilled replaces the digits before it. */
  function handleTextChange(text: string) {
    const appendedCode = extractCode(text.slice(value.length));
    onChange(appendedCode.length === CODE_LENGTH ? appendedCode : extractCode(text));
  }

  return (
    <>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                { borderColor: colors.inputBorder },
                index === value.length && [styles.emphasized, { borderColor: colors.primary }],
                error !== undefined && [styles.emphasized, { borderColor: colors.danger }],
              ]}
            >
              <Text variant="subheading">{value[index]}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('auth.code')}
          value={value}
          // No maxLength: it would cut a pasted "481 906" before the space is removed.
          onChangeText={handleTextChange}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={error} />
    </>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: BOX_HEIGHT,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  emphasized: { borderWidth: 2 },
  // iOS sends no touches to a view below an opacity of 0.01. The opacity also hides the caret:
  // caretHidden would remove Android's Paste menu.
  input: { color: 'transparent', opacity: 0.02 },
});
