import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { paymentMethodTiles } from '@/constants/icons';
import { radii, spacing } from '@/constants/layout';
import { PAYMENT_METHODS } from '@/domain/payments';
import { useIsCompactLayout } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';

import type { PaymentForm } from './usePaymentForm';

export function PaymentMethodField({ form: { control } }: { form: PaymentForm }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const { field } = useController({ control, name: 'method' });
  const defaultColors = { backgroundColor: colors.surface, borderColor: colors.border };
  const selectedColors = { backgroundColor: colors.primaryTint, borderColor: colors.primary };

  return (
    <View role="radiogroup" aria-label={t('payments.method')} style={styles.group}>
      {PAYMENT_METHODS.map((method) => {
        const isSelected = method === field.value;
        const color = isSelected ? 'onPrimaryTint' : 'text';
        return (
          <Touchable
            key={method}
            role="radio"
            aria-checked={isSelected}
            onPress={() => field.onChange(method)}
            style={[
              styles.option,
              isCompact && styles.halfWidth,
              isSelected ? [styles.selected, selectedColors] : defaultColors,
            ]}
          >
            <Icon name={paymentMethodTiles[method].icon} size={22} color={color} />
            <Text variant="captionStrong" color={color} align="center">
              {t(`payments.methods.${method}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexBasis: 0,
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  halfWidth: { flexBasis: '45%' },
  selected: { borderWidth: 2, paddingVertical: spacing.md - 1 },
});
