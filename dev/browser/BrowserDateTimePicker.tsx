import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { radii, sizes, spacing } from '@/constants/layout';
import { toInstant, toLocalDate, toLocalTime } from '@/domain/dates';
import { useTheme } from '@/hooks/useTheme';
import type { DateTimePickerProps } from '@/services/types';

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);
  const formatValue = mode === 'date' ? toLocalDate : toLocalTime;

  function parseValue(text: string): Date {
    return mode === 'date'
      ? toInstant(text, toLocalTime(value))
      : toInstant(toLocalDate(value), text);
  }

  function confirmValue() {
    if (inputRef.current?.reportValidity()) {
      onConfirm(parseValue(inputRef.current.value));
    }
  }

  return (
    <Sheet title={title} onClose={onDismiss}>
      <input
        ref={inputRef}
        required
        type={mode}
        aria-label={title}
        defaultValue={formatValue(value)}
        min={minimumDate && formatValue(minimumDate)}
        max={maximumDate && formatValue(maximumDate)}
        style={{ ...inputStyle, color: colors.text, borderColor: colors.inputBorder }}
      />
      <Button label={t('common.done')} onPress={confirmValue} />
    </Sheet>
  );
}

const inputStyle = {
  height: sizes.field,
  paddingInline: spacing.lg,
  borderWidth: 1,
  borderStyle: 'solid',
  borderRadius: radii.control,
  background: 'none',
  font: '17px system-ui',
};
