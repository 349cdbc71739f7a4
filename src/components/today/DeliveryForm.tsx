import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { QuantityStepper } from '@/components/ui/QuantityStepper';
import { spacing } from '@/constants/layout';
import { applyQuantity } from '@/domain/entries';
import type { EntryData } from '@/domain/records';
import { useSaveEntry } from '@/hooks/useEntries';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatter } from '@/hooks/useFormatter';
import { useWriteFeedback } from '@/hooks/useWriteFeedback';

interface DeliveryFormProps {
  supplierName: string;
  usualEntry: EntryData;
  /** Undefined until the user changes the usual quantity. */
  editedText: string | undefined;
  onEdit: (text: string) => void;
}

export function DeliveryForm({ supplierName, usualEntry, editedText, onEdit }: DeliveryFormProps) {
  const { t } = useTranslation();
  const { formatLitres, formatMoney, formatNumber } = useFormatter();
  const { quantitySchema } = useFieldSchemas();
  const saveEntry = useSaveEntry();
  const reportWrite = useWriteFeedback();
  const [isSubmitted, setIsSubmitted] = useState(false);

  const quantityText = editedText ?? formatNumber(usualEntry.qtyMl);
  const { data: qtyMl, error } = quantitySchema.safeParse(quantityText);

  async function writeEntry(writtenQtyMl: number, message: string) {
    const entry = applyQuantity(usualEntry, writtenQtyMl);
    await reportWrite(saveEntry.mutateAsync({ entry }), message);
  }

  async function saveDelivery() {
    setIsSubmitted(true);
    if (qtyMl) {
      const quantity = formatLitres(qtyMl);
      await writeEntry(qtyMl, t(`today.saved.${usualEntry.session}`, { quantity }));
    }
  }

  return (
    <View style={styles.form}>
      <QuantityStepper
        labelPrefix={supplierName}
        value={quantityText}
        onChange={onEdit}
        fallbackQtyMl={usualEntry.qtyMl}
        caption={qtyMl ? formatMoney(applyQuantity(usualEntry, qtyMl).amountMinor) : '–'}
        error={isSubmitted ? error?.issues[0]?.message : undefined}
      />
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t('common.noDelivery')}
          accessibilityHint={supplierName}
          disabled={saveEntry.isPending}
          onPress={() => writeEntry(0, t(`today.savedNoDelivery.${usualEntry.session}`))}
          style={styles.noDelivery}
        />
        <Button
          icon="checkmark"
          label={t('common.save')}
          accessibilityHint={supplierName}
          disabled={saveEntry.isPending}
          onPress={saveDelivery}
          style={styles.save}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, paddingHorizontal: spacing.lg - spacing.xxs, paddingBottom: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  noDelivery: { flexGrow: 1 },
  save: { flexGrow: 8 },
});
