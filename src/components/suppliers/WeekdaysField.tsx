import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/layout';
import { toggleItem } from '@/domain/collections';
import { ISO_WEEKDAYS } from '@/domain/dates';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';

import type { SupplierScheduleForm } from './useSupplierScheduleForm';

export function WeekdaysField({ form: { control } }: { form: SupplierScheduleForm }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatShortWeekday, formatWeekday } = useFormatter();
  const { field, fieldState } = useController({ control, name: 'deliveryWeekdays' });

  return (
    <>
      <SectionHeader title={t('suppliers.weekdays')} />
      <View style={styles.week}>
        {ISO_WEEKDAYS.map((weekday) => {
          const isSelected = field.value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday)}
              aria-checked={isSelected}
              onPress={() => field.onChange(toggleItem(field.value, weekday).sort())}
              style={styles.touchTarget}
            >
              <View
                style={[
                  styles.circle,
                  { backgroundColor: isSelected ? colors.primary : colors.control },
                ]}
              >
                <Text
                  variant="captionStrong"
                  color={isSelected ? 'onPrimary' : 'textMuted'}
                  allowFontScaling={false}
                  style={!isSelected && styles.struck}
                >
                  {formatShortWeekday(weekday)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', marginHorizontal: -spacing.xxs },
  touchTarget: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xxs,
  },
  circle: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  struck: { textDecorationLine: 'line-through' },
});
