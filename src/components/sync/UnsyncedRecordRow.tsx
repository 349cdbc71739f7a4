import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconLabel } from '@/components/ui/IconLabel';
import { Row } from '@/components/ui/Row';
import { RowValue } from '@/components/ui/RowValue';
import { spacing } from '@/constants/layout';
import { useDiscardRecord, type UnsyncedRecord } from '@/hooks/useSync';
import { useWriteFeedback } from '@/hooks/useWriteFeedback';
import { requestConfirmation } from '@/stores/confirmationStore';

import { describeRecordError } from './describeRecordError';
import { useRecordDescription } from './useRecordDescription';

interface UnsyncedRecordRowProps {
  record: UnsyncedRecord;
  /** A pending record shows its actions only while expanded; a failed one always does. */
  isExpanded: boolean;
  onToggle: () => void;
}

export function UnsyncedRecordRow({ record, isExpanded, onToggle }: UnsyncedRecordRowProps) {
  const { t } = useTranslation();
  const { tile, title, subtitle, value, openEditor } = useRecordDescription(record);
  const discardRecord = useDiscardRecord();
  const reportWrite = useWriteFeedback();

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('sync.discardTitle'),
      message: t(
        record.type === 'supplier' ? 'sync.discardSupplierMessage' : 'sync.discardMessage',
      ),
      confirmLabel: t('sync.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await reportWrite(discardRecord.mutateAsync({ type: record.type, id: record.id }));
    }
  }

  return (
    <>
      <Row
        leading={tile}
        title={title}
        subtitle={subtitle}
        trailing={value ? <RowValue value={value} /> : null}
        onPress={record.error ? undefined : onToggle}
      />
      {(record.error || isExpanded) && (
        <View style={styles.details}>
          {record.error && (
            <IconLabel
              icon="alert-circle"
              variant="captionStrong"
              color="danger"
              label={describeRecordError(t, record.error)}
            />
          )}
          <View style={styles.actions}>
            <Button
              variant="secondary"
              label={t('sync.discard')}
              onPress={confirmDiscard}
              style={styles.action}
            />
            {openEditor && (
              <Button label={t('sync.edit')} onPress={openEditor} style={styles.action} />
            )}
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg - spacing.xxs,
    paddingBottom: spacing.md,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
