import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FormMoneyField } from '@/components/ui/FormMoneyField';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Tile } from '@/components/ui/Tile';
import { spacing } from '@/constants/layout';

import type { SupplierDetailsForm } from './useSupplierDetailsForm';

export function InitialBalanceFields({ form }: { form: SupplierDetailsForm }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'isPaidAhead' });
  const [isExpanded, setIsExpanded] = useState(() => form.getValues('initialBalanceMinor') !== '');

  if (!isExpanded) {
    return (
      <RowGroup>
        <NavigationRow
          leading={<Tile icon="book-outline" />}
          title={t('suppliers.notebook.title')}
          subtitle={t('suppliers.notebook.subtitle')}
          onPress={() => setIsExpanded(true)}
        />
      </RowGroup>
    );
  }
  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={t('suppliers.notebook.subtitle')}
        options={[
          { value: false, label: t('suppliers.notebook.owed') },
          { value: true, label: t('suppliers.notebook.paidAhead') },
        ]}
        value={field.value}
        onChange={field.onChange}
      />
      <FormMoneyField
        control={form.control}
        name="initialBalanceMinor"
        label={t('ledger.initialBalance')}
        placeholder={t('common.optional')}
        hint={t('suppliers.notebook.hint')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
