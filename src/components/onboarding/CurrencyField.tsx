import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldFrame } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import { useFormatter } from '@/hooks/useFormatter';

export function CurrencyField() {
  const { t } = useTranslation();
  const { currency } = useFormatter();
  const label = t('currency.title');

  return (
    <Touchable
      aria-label={`${label}: ${currency}`}
      onPress={() => router.navigate('/onboarding/currency')}
    >
      <FieldFrame label={label}>
        <Text variant="input" style={styles.code}>
          {currency}
        </Text>
        <Icon name="chevron-down" size={16} color="textMuted" />
      </FieldFrame>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  code: { paddingRight: spacing.lg },
});
