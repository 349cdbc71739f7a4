import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { QuantityStepper } from '@/components/ui/QuantityStepper';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { sessionTiles } from '@/constants/icons';
import { spacing } from '@/constants/layout';
import { computeAmountMinor, parseMoney } from '@/domain/money';
import { ML_PER_LITRE, parseQuantity } from '@/domain/quantity';
import type { Session, SupplierSessions } from '@/domain/records';
import { SUPPLIER_SESSIONS } from '@/domain/schedule';
import { useFormatter } from '@/hooks/useFormatter';

import type { SupplierScheduleForm } from './useSupplierScheduleForm';
import { WeekdaysField } from './WeekdaysField';

interface SupplierScheduleFieldsProps {
  form: SupplierScheduleForm;
  /** The rate as typed, to show what the usual quantity costs. */
  rateText: string;
}

interface UsualQuantityFieldProps extends SupplierScheduleFieldsProps {
  name: 'defaultQtyMl' | 'defaultEveningQtyMl';
  session: Session;
}

function UsualQuantityField({ form, rateText, name, session }: UsualQuantityFieldProps) {
  const { t } = useTranslation();
  const { currency, locale, formatMoney } = useFormatter();
  const { field, fieldState } = useController({ control: form.control, name });
  const sessionName = t(`common.sessions.${session}`);
  const quantity = parseQuantity(field.value);
  const rate = parseMoney(rateText, currency, locale);
  const amount =
    quantity.ok && rate.ok && formatMoney(computeAmountMinor(quantity.qtyMl, rate.amountMinor));

  return (
    <Card style={styles.card}>
      <QuantityStepper
        labelPrefix={sessionName}
        value={field.value}
        onChange={field.onChange}
        fallbackQtyMl={ML_PER_LITRE}
        caption={amount ? `${sessionName} · ${amount}` : sessionName}
        error={fieldState.error?.message}
      />
    </Card>
  );
}

export function SupplierScheduleFields({ form, rateText }: SupplierScheduleFieldsProps) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'sessions' });
  // Until the form has shown both sessions, its one quantity moves with the session.
  const [hasShownBoth, setHasShownBoth] = useState(false);
  const options = SUPPLIER_SESSIONS.map((value) => ({
    value,
    label: t(`common.sessions.${value}`),
    icon: value === 'both' ? undefined : sessionTiles[value].icon,
  }));

  /** `defaultQtyMl` is the evening's only while there is no morning, so the two swap. */
  function selectSessions(sessions: SupplierSessions) {
    const hasTwoQuantities = hasShownBoth || field.value === 'both' || sessions === 'both';
    const togglesMorning = (field.value === 'evening') !== (sessions === 'evening');
    setHasShownBoth(hasTwoQuantities);
    if (hasTwoQuantities && togglesMorning) {
      const { defaultQtyMl, defaultEveningQtyMl } = form.getValues();
      form.setValue('defaultQtyMl', defaultEveningQtyMl, { shouldDirty: true });
      form.setValue('defaultEveningQtyMl', defaultQtyMl, { shouldDirty: true });
    }
    field.onChange(sessions);
  }

  return (
    <>
      <SegmentedControl
        label={t('suppliers.usualDelivery')}
        options={options}
        value={field.value}
        onChange={selectSessions}
      />
      <UsualQuantityField
        form={form}
        rateText={rateText}
        name="defaultQtyMl"
        session={field.value === 'evening' ? 'evening' : 'morning'}
      />
      {field.value === 'both' && (
        <UsualQuantityField
          form={form}
          rateText={rateText}
          name="defaultEveningQtyMl"
          session="evening"
        />
      )}
      <WeekdaysField form={form} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
});
