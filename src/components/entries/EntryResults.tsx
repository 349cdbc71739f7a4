import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ResultTotal } from '@/components/ui/ResultTotal';
import { sumEntries } from '@/domain/entries';
import type { Entry } from '@/domain/records';
import { useFormatter } from '@/hooks/useFormatter';

import { EntryList } from './EntryList';

interface EntryResultsProps {
  entries: readonly Entry[];
  emptyMessage: string;
}

/** A selection of entries under its count and total. */
export function EntryResults({ entries, emptyMessage }: EntryResultsProps) {
  const { t } = useTranslation();
  const { formatTotals } = useFormatter();
  const count = entries.length;

  return (
    <EntryList
      entries={entries}
      header={
        count > 0 && (
          <ResultTotal
            count={t('entries.count', { count })}
            total={formatTotals(sumEntries(entries))}
          />
        )
      }
      emptyState={
        <EmptyState
          isInline
          icon="search-outline"
          title={t('entries.noResults')}
          message={emptyMessage}
        />
      }
    />
  );
}
