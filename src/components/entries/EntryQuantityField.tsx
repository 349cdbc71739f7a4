import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ChipSelect } from '@/components/ui/ChipSelect';
import { QuantityStepper } from '@/components/ui/QuantityStepper';
import { spacing } from '@/constants/layout';
import { computeAmountMinor, parseMoney } from '@/domain/money';
import { parseQuantity } from '@/domain/quantity';
import { useFormatter } from '@/hooks/useFormatter';

import { useEntryKey, useUsualQtyMl, type EntryForm } from './useEntryForm';

const PRESETS_ML = [500, 1000, 1500, 2000];

interface EntryQuantityFieldProps {
  form: EntryForm;
  usualRateMinor: number;
}

export function EntryQuantityField({ form, usualRateMinor }: EntryQuantityFieldProps) {
  const { currency, locale, formatLitres, formatMoney, formatNumber, formatQuantity } =
    useFormatter();
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'qtyMl' });
  const [isNoDelivery, isRateOverridden, rateText] = useWatch({
    control,
    name: ['isNoDelivery', 'isRateOverridden', 'overrideRateMinor'],
  });
  const usualQtyMl = useUsualQtyMl(useEntryKey(form));
  const quantity = parseQuantity(field.value);

  function describeCalculation(): string {
    const rate = isRateOverridden
      ? parseMoney(rateText, currency, locale)
      : { ok: true as const, amountMinor: usualRateMinor };
    if (!quantity.ok || !rate.ok) {
      return '–';
    }
    const amount = formatMoney(computeAmountMinor(quantity.qtyMl, rate.amountMinor));
    return `${formatLitres(quantity.qtyMl)} × ${formatMoney(rate.amountMinor)} = ${amount}`;
  }

  if (isNoDelivery) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <QuantityStepper
        value={field.value}
        onChange={field.onChange}
        fallbackQtyMl={usualQtyMl}
        caption={describeCalculation()}
        error={fieldState.error?.message}
      />
      <ChipSelect
        layout="center"
        options={PRESETS_ML.map((value) => ({ value, label: formatQuantity(value) }))}
        value={quantity.ok ? quantity.qtyMl : null}
        onChange={(qtyMl) => field.onChange(formatNumber(qtyMl))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
});
