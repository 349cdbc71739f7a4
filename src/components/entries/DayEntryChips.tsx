import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import type { LocalDate } from '@/domain/dates';
import { findEntry, selectDayEntries } from '@/domain/entries';
import { suggestNewEntry } from '@/domain/entryEditing';
import type { Entry, EntryData } from '@/domain/records';
import { getInitials, getSupplierName } from '@/domain/suppliers';
import { useEntryLabels } from '@/hooks/useEntryLabels';
import { useHousehold } from '@/hooks/useHousehold';

interface DayEntryChipsProps {
  date: LocalDate;
  /** Undefined while a new entry is open. */
  selectedId: string | undefined;
  onSelect: (entry: Entry | EntryData) => void;
}

export function DayEntryChips({ date, selectedId, onSelect }: DayEntryChipsProps) {
  const { t } = useTranslation();
  const { describeEntry } = useEntryLabels();
  const household = useHousehold();
  const entries = selectDayEntries(household, date);
  const newEntry = suggestNewEntry(household, { date });
  const hasSeveralSuppliers = new Set(entries.map((entry) => entry.supplierId)).size > 1;

  if (entries.length === 0) {
    return null;
  }
  return (
    <ChipGroup>
      {entries.map((entry) => {
        const name = getSupplierName(household, entry.supplierId);
        const description = describeEntry(entry);
        return (
          <Chip
            key={entry.id}
            role="radio"
            label={hasSeveralSuppliers ? `${getInitials(name)} · ${description}` : description}
            aria-label={`${name}: ${description}`}
            isSelected={entry.id === selectedId}
            onPress={() => onSelect(entry)}
          />
        );
      })}
      {newEntry && !findEntry(household, newEntry) && (
        <Chip
          role="radio"
          icon="add"
          label={t('common.add')}
          isSelected={!selectedId}
          onPress={() => onSelect(newEntry)}
        />
      )}
    </ChipGroup>
  );
}
