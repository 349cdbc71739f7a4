import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { EntryEditor } from '@/components/entries/EntryEditor';
import { isLocalDate } from '@/domain/dates';
import { findEntryToEdit } from '@/domain/entryEditing';
import type { Session } from '@/domain/records';
import { useHousehold } from '@/hooks/useHousehold';
import { useToday } from '@/hooks/useToday';

export default function EntryEditorScreen() {
  const params = useLocalSearchParams<{ date?: string; supplierId?: string; session?: Session }>();
  const household = useHousehold();
  const today = useToday();
  const date = isLocalDate(params.date) ? params.date : today;
  // Held in state, so that a sync does not switch the form to another entry.
  const [entry, setEntry] = useState(() => findEntryToEdit(household, { ...params, date }));
  const [formKey, setFormKey] = useState(0);

  if (!entry) {
    return <Redirect href="/" />;
  }
  return (
    <EntryEditor
      key={formKey}
      entry={entry}
      onSwitchEntry={(nextEntry) => {
        setEntry(nextEntry);
        setFormKey(formKey + 1);
      }}
    />
  );
}
