import { useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldError } from '@/components/ui/FieldError';
import { getFigureVariant } from '@/components/ui/Figure';
import { FigureInput } from '@/components/ui/FigureInput';
import { IconLabel } from '@/components/ui/IconLabel';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import { computeBalanceMinor, getBalanceStatus } from '@/domain/balance';
import { MAX_DATE } from '@/domain/dates';
import { parseMoney } from '@/domain/money';
import type { PaymentSuggestion } from '@/domain/paymentEditing';
import { MAX_PAYMENT_MINOR } from '@/domain/payments';
import type { Household } from '@/domain/records';
import { findSupplier } from '@/domain/suppliers';
import { useFormatter } from '@/hooks/useFormatter';

import type { PaymentForm } from './usePaymentForm';
import { usePaymentSuggestions } from './usePaymentSuggestions';

function BalanceAfterPayment({ balanceMinor }: { balanceMinor: number }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const status = getBalanceStatus(balanceMinor);

  return (
    <IconLabel
      variant="captionStrong"
      icon={status === 'due' ? undefined : 'checkmark-circle'}
      color={status === 'due' ? 'textMuted' : 'success'}
      label={t(`payments.balanceAfter.${status}`, { amount: formatMoney(Math.abs(balanceMinor)) })}
    />
  );
}

interface PaymentAmountFieldProps {
  form: PaymentForm;
  /** The household without the payment being edited. */
  otherRecords: Household;
}

export function PaymentAmountField({ form, otherRecords }: PaymentAmountFieldProps) {
  const { t } = useTranslation();
  const { currency, currencySymbol, locale, formatDate, formatMoneyInput } = useFormatter();
  const { control } = form;
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'amountMinor' });
  const supplierId = useWatch({ control, name: 'supplierId' });
  const { field: suggestionField } = useController({ control, name: 'suggestionDate' });
  const suggestions = usePaymentSuggestions(form, otherRecords);

  const balanceMinor = useMemo(() => {
    const supplier = findSupplier(otherRecords, supplierId);
    return supplier ? computeBalanceMinor(otherRecords, supplier) : 0;
  }, [otherRecords, supplierId]);

  const parsed = parseMoney(value, currency, locale);
  const amountMinor = parsed.ok ? parsed.amountMinor : 0;
  const isValid = amountMinor > 0 && amountMinor <= MAX_PAYMENT_MINOR;
  const variant = getFigureVariant(currencySymbol + value);

  /** A suggested period is true only of the suggested amount. */
  function handleAmountChange(text: string) {
    if (suggestionField.value) {
      suggestionField.onChange(null);
      form.setValue('period', null, { shouldDirty: true });
    }
    onChange(text);
  }

  function describeSuggestion({ throughDate }: PaymentSuggestion): string {
    return throughDate === MAX_DATE
      ? t('payments.fullBalance')
      : t('payments.upTo', { date: formatDate(throughDate) });
  }

  return (
    <Card style={styles.card}>
      <Text variant="sectionLabel" color="textMuted" aria-hidden>
        {t('payments.amount')}
      </Text>
      <View style={styles.figure}>
        <Text variant={variant} style={styles.symbol}>
          {currencySymbol}
        </Text>
        <FigureInput
          ref={ref}
          label={t('payments.amount')}
          variant={variant}
          placeholder={formatMoneyInput(0)}
          value={value}
          autoFocus={value === ''}
          onChangeText={handleAmountChange}
        />
      </View>
      {suggestions.length > 0 && (
        <ChipGroup layout="center">
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion.amountMinor}
              role="radio"
              label={describeSuggestion(suggestion)}
              isSelected={suggestion.amountMinor === amountMinor}
              onPress={() => suggestionField.onChange(suggestion.throughDate)}
            />
          ))}
        </ChipGroup>
      )}
      <FieldError message={error?.message} />
      {isValid && <BalanceAfterPayment balanceMinor={balanceMinor - amountMinor} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs },
  figure: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  symbol: { paddingBottom: spacing.xxs },
});
