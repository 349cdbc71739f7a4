import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { FieldError } from './FieldError';
import { Text } from './Text';

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, outline and message around a field's control. */
export function FieldFrame({ label, hint, error, isFocused = false, children }: FieldFrameProps) {
  const { colors } = useTheme();

  return (
    <View style={styles.field}>
      <Text variant="captionStrong" color="textMuted" aria-hidden>
        {label}
      </Text>
      <View
        style={[
          styles.outline,
          { borderColor: colors.inputBorder, backgroundColor: colors.background },
          isFocused && [styles.emphasized, { borderColor: colors.primary }],
          error !== undefined && [styles.emphasized, { borderColor: colors.danger }],
        ]}
      >
        {children}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + spacing.xxs },
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: spacing.lg - 1,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  emphasized: { borderWidth: 2, paddingHorizontal: spacing.lg - 2 },
});
