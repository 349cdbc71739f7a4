import { useTranslation } from 'react-i18next';

import { DeletedElsewhereNotice } from '@/components/sync/DeletedElsewhereNotice';
import { Button } from '@/components/ui/Button';
import { FormNoteField } from '@/components/ui/FormNoteField';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { applyQuantity, findEntry } from '@/domain/entries';
import { findReplacedEntry, getUsualRateMinor, isSavedEntry } from '@/domain/entryEditing';
import { getEntryId, type Entry, type EntryData } from '@/domain/records';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useDeleteEntry, useSaveEntry } from '@/hooks/useEntries';
import { useEntryLabels } from '@/hooks/useEntryLabels';
import { useHousehold } from '@/hooks/useHousehold';
import { useWriteFeedback } from '@/hooks/useWriteFeedback';
import { requestConfirmation } from '@/stores/confirmationStore';

import { DayEntryChips } from './DayEntryChips';
import { EntryKeyFields } from './EntryKeyFields';
import { EntryOptionFields } from './EntryOptionFields';
import { EntryQuantityField } from './EntryQuantityField';
import { useEntryForm, useEntryKey, type EntryFormOutput } from './useEntryForm';

interface EntryEditorProps {
  /** A saved entry, or the initial values of a new one. */
  entry: Entry | EntryData;
  onSwitchEntry: (entry: Entry | EntryData) => void;
}

export function EntryEditor({ entry: openedEntry, onSwitchEntry }: EntryEditorProps) {
  const { t } = useTranslation();
  const { describeEntry } = useEntryLabels();
  const household = useHousehold();
  const saveEntry = useSaveEntry();
  const deleteEntry = useDeleteEntry();
  const reportWrite = useWriteFeedback();
  const storedEntry = isSavedEntry(openedEntry) ? findEntry(household, openedEntry) : undefined;
  const entry = storedEntry ?? openedEntry;
  const form = useEntryForm(entry);
  const key = useEntryKey(form);
  const { confirmDiscard, closeWithoutPrompt } = useDiscardGuard(form.formState.isDirty);

  const savedId = isSavedEntry(entry) ? entry.id : undefined;
  const usualRateMinor = getUsualRateMinor(household, entry, key);
  const replacedEntry = findReplacedEntry(household, entry, key);
  const replacementMessage =
    replacedEntry && t('entries.replaces', { entry: describeEntry(replacedEntry) });
  const isWritten = [saveEntry, deleteEntry].some((write) => write.isPending || write.isSuccess);

  async function submitEntry({ qtyMl, overrideRateMinor, note }: EntryFormOutput) {
    const movedFromId = savedId === getEntryId(key) ? undefined : savedId;
    if (movedFromId && replacementMessage) {
      const isConfirmed = await requestConfirmation({
        title: t('entries.replaceTitle'),
        message: replacementMessage,
        confirmLabel: t('entries.replace'),
      });
      if (!isConfirmed) {
        return;
      }
    }

    const rate = {
      rateMinor: overrideRateMinor ?? usualRateMinor,
      isRateOverridden: overrideRateMinor !== null,
    };
    const write = saveEntry.mutateAsync({
      entry: applyQuantity({ ...key, ...rate, note }, qtyMl ?? 0),
      movedFromId,
    });
    if (await reportWrite(write, t('entries.saved'))) {
      closeWithoutPrompt();
    }
  }

  async function removeEntry(id: string) {
    if (await reportWrite(deleteEntry.mutateAsync(id), t('entries.deleted'))) {
      closeWithoutPrompt();
    }
  }

  async function switchEntry(nextEntry: Entry | EntryData) {
    if (await confirmDiscard()) {
      onSwitchEntry(nextEntry);
    }
  }

  return (
    <StackScreen
      dismissal="close"
      title={savedId ? t('entries.editTitle') : t('entries.addTitle')}
      action={
        savedId && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('entries.delete')}
            disabled={isWritten}
            onPress={() => removeEntry(savedId)}
          />
        )
      }
      footer={
        <Button
          label={t('entries.save')}
          disabled={isWritten}
          onPress={form.handleSubmit(submitEntry)}
        />
      }
    >
      <ScrollContent>
        {savedId && !storedEntry && !isWritten && <DeletedElsewhereNotice />}
        <DayEntryChips date={entry.date} selectedId={savedId} onSelect={switchEntry} />
        <EntryKeyFields form={form} isNew={!savedId} />
        {replacementMessage && !isWritten && (
          <Notice tone="warning" icon="swap-horizontal" message={replacementMessage} />
        )}
        <EntryQuantityField form={form} usualRateMinor={usualRateMinor} />
        <EntryOptionFields form={form} usualRateMinor={usualRateMinor} />
        <FormNoteField control={form.control} name="note" />
      </ScrollContent>
    </StackScreen>
  );
}
