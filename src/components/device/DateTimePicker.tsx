import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import type { DateTimePickerProps } from '@/services/types';

/** Android shows its own dialog. */
function AndroidPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, selection) => onConfirm(selection),
      onDismiss,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

/** iOS renders the picker inline, so it needs a sheet and a button. */
function IosPicker({ mode, title, value, onConfirm, onDismiss, ...limits }: DateTimePickerProps) {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const { locale } = useFormatter();
  const [selection, setSelection] = useState(value);

  return (
    <Sheet title={title} onClose={onDismiss} hasContentGestures>
      <NativeDateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selection}
        onValueChange={(_event, nextSelection) => setSelection(nextSelection)}
        locale={locale}
        themeVariant={colorScheme}
        accentColor={colors.primary}
        style={styles.picker}
        {...limits}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(selection)} />
    </Sheet>
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
