import type { Entry, Household, Supplier } from './records';
import { getUsualQtyMl } from './schedule';
import { createTextMatcher } from './text';

export const ENTRY_FILTERS = ['all', 'noDelivery', 'moreThanUsual', 'differentRate'] as const;

export type EntryFilter = (typeof ENTRY_FILTERS)[number];

const FILTER_PREDICATES: Record<EntryFilter, (entry: Entry, supplier: Supplier) => boolean> = {
  all: () => true,
  noDelivery: (entry) => entry.status === 'no_delivery',
  moreThanUsual: (entry, supplier) => entry.qtyMl > getUsualQtyMl(supplier, entry.session),
  differentRate: (entry) => entry.isRateOverridden,
};

/** Returns the entries that pass `filter` and have every word of `query` in note or supplier. */
export function searchEntries(
  { entries, suppliers }: Household,
  query: string,
  filter: EntryFilter,
): Entry[] {
  const suppliersById = new Map(suppliers.map((supplier) => [supplier.id, supplier]));
  const matchesQuery = createTextMatcher(query);
  const passesFilter = FILTER_PREDICATES[filter];

  return entries.filter((entry) => {
    const supplier = suppliersById.get(entry.supplierId);
    return (
      supplier &&
      passesFilter(entry, supplier) &&
      matchesQuery(entry.note ? `${supplier.name} ${entry.note}` : supplier.name)
    );
  });
}
