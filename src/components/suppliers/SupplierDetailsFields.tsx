import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormMoneyField } from '@/components/ui/FormMoneyField';
import { FormTextField } from '@/components/ui/FormTextField';
import { spacing } from '@/constants/layout';

import { InitialBalanceFields } from './InitialBalanceFields';
import type { SupplierDetailsForm } from './useSupplierDetailsForm';

interface SupplierDetailsFieldsProps {
  form: SupplierDetailsForm;
  /** Shown beside the rate. */
  currencyField?: ReactNode;
}

export function SupplierDetailsFields({ form, currencyField }: SupplierDetailsFieldsProps) {
  const { t } = useTranslation();

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('suppliers.name')}
        placeholder={t('suppliers.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('ratePerLitreMinor')}
      />
      <View style={styles.rateLine}>
        <View style={styles.rate}>
          <FormMoneyField
            control={form.control}
            name="ratePerLitreMinor"
            label={t('suppliers.rate')}
          />
        </View>
        {currencyField}
      </View>
      <InitialBalanceFields form={form} />
    </>
  );
}

const styles = StyleSheet.create({
  rateLine: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.xs },
  rate: { flex: 1 },
});
