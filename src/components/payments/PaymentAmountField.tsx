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
import { isSameRange } from '@/domain/dates';
import { parseMoney } from '@/domain/money';
import { listPaymentSuggestions, type PaymentSuggestion } from '@/domain/paymentEditing';
import { MAX_PAYMENT_MINOR } from '@/domain/payments';
import type { Household } from '@/domain/records';
import { findSupplier } from '@/domain/suppliers';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';

import type { PaymentForm } from './usePaymentForm';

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
  const today = useToday();
  const { control } = form;
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'amountMinor' });
  const supplierId = useWatch({ control, name: 'supplierId' });

  // Both read the whole history, which is too slow to repeat for each typed digit.
  const { suggestions, balanceMinor } = useMemo(() => {
    const supplier = findSupplier(otherRecords, supplierId);
    return {
      suggestions: supplier ? listPaymentSuggestions(otherRecords, supplier, today) : [],
      balanceMinor: supplier ? computeBalanceMinor(otherRecords, supplier) : 0,
    };
  }, [otherRecords, supplierId, today]);

  const parsed = parseMoney(value, currency, locale);
  const amountMinor = parsed.ok ? parsed.amountMinor : 0;
  const isValid = amountMinor > 0 && amountMinor <= MAX_PAYMENT_MINOR;
  const variant = getFigureVariant(currencySymbol + value);

  /** A suggested period is true only of the suggested amount. */
  function handleAmountChange(text: string) {
    const suggestedPeriod = suggestions.find(
      (suggestion) => suggestion.amountMinor === amountMinor,
    )?.period;
    const period = form.getValues('period');
    if (period && suggestedPeriod && isSameRange(period, suggestedPeriod)) {
      form.setValue('period', null, { shouldDirty: true });
    }
    onChange(text);
  }

  function applySuggestion(suggestion: PaymentSuggestion) {
    onChange(formatMoneyInput(suggestion.amountMinor));
    form.setValue('period', suggestion.period, { shouldDirty: true });
  }

  function describeSuggestion({ throughDate }: PaymentSuggestion): string {
    return throughDate
      ? t('payments.upTo', { date: formatDate(throughDate) })
      : t('payments.fullBalance');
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
              onPress={() => applySuggestion(suggestion)}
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
