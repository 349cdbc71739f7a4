import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryResults } from '@/components/entries/EntryResults';
import { ChipSelect } from '@/components/ui/ChipSelect';
import { SearchField } from '@/components/ui/SearchField';
import { StackScreen } from '@/components/ui/StackScreen';
import { Toolbar } from '@/components/ui/Toolbar';
import { ENTRY_FILTERS, searchEntries, type EntryFilter } from '@/domain/entrySearch';
import { useHousehold } from '@/hooks/useHousehold';

export default function EntrySearchScreen() {
  const { t } = useTranslation();
  const household = useHousehold();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<EntryFilter>('all');

  return (
    <StackScreen title={t('entries.search.title')}>
      <Toolbar>
        <SearchField
          autoFocus
          label={t('entries.search.placeholder')}
          value={query}
          onChangeText={setQuery}
        />
        <ChipSelect
          layout="scroll"
          options={ENTRY_FILTERS.map((value) => ({
            value,
            label: t(`entries.search.filters.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      </Toolbar>
      <EntryResults
        entries={searchEntries(household, query, filter)}
        emptyMessage={t('entries.search.noMatches')}
      />
    </StackScreen>
  );
}
