import { GroupedList, type GroupedListProps } from '@/components/ui/GroupedList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { selectDayEntries, sumEntries } from '@/domain/entries';
import type { Entry } from '@/domain/records';
import { getSupplierName } from '@/domain/suppliers';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';

import { EntryRow } from './EntryRow';

interface EntryListProps extends Pick<
  GroupedListProps<Entry>,
  'header' | 'emptyState' | 'refreshControl'
> {
  /** In ascending date order. */
  entries: readonly Entry[];
}

/** Shows `entries` newest first, grouped by day. */
export function EntryList({ entries, ...listProps }: EntryListProps) {
  const { formatRelativeDate, formatTotals } = useFormatter();
  const household = useHousehold();

  return (
    <GroupedList
      items={[...entries].reverse()}
      getGroupKey={(entry) => entry.date}
      renderGroupHeader={(date) => (
        <SectionHeader
          title={formatRelativeDate(date)}
          detail={formatTotals(sumEntries(selectDayEntries({ entries }, date)))}
        />
      )}
      renderRow={(entry) => (
        <EntryRow entry={entry} supplierName={getSupplierName(household, entry.supplierId)} />
      )}
      {...listProps}
    />
  );
}
