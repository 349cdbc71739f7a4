import type { LocalDate } from './dates';
import { findEntry, selectDayEntries } from './entries';
import { getRateMinor } from './rates';
import type { Entry, EntryData, EntryKey, Household, Session, Supplier } from './records';
import { buildUsualEntry, getScheduledSessions, getUsualSessions, SESSIONS } from './schedule';
import { findSupplier, selectActiveSuppliers } from './suppliers';

export interface EntryQuery {
  date: LocalDate;
  supplierId?: string;
  session?: Session;
}

export function isSavedEntry(entry: Entry | EntryData): entry is Entry {
  return 'id' in entry;
}

function listCandidateSuppliers(household: Household, supplierId?: string): readonly Supplier[] {
  const supplier = findSupplier(household, supplierId);
  if (supplier) {
    return [supplier];
  }
  const activeSuppliers = selectActiveSuppliers(household);
  return activeSuppliers.length > 0 ? activeSuppliers : household.suppliers;
}

/** Returns a usual entry for the most likely delivery, preferring one that is not saved yet. */
export function suggestNewEntry(
  household: Household,
  { date, supplierId, session }: EntryQuery,
): EntryData | undefined {
  const suppliers = listCandidateSuppliers(household, supplierId);

  function buildCandidates(getSessions: (supplier: Supplier) => readonly Session[]): EntryData[] {
    return suppliers.flatMap((supplier) =>
      getSessions(supplier).map((candidate) =>
        buildUsualEntry(household, supplier, date, candidate),
      ),
    );
  }

  const candidates = [
    ...buildCandidates((supplier) => getScheduledSessions(supplier, date)),
    ...buildCandidates(getUsualSessions),
    ...buildCandidates(() => SESSIONS),
  ].filter((entry) => !session || entry.session === session);
  return candidates.find((entry) => !findEntry(household, entry)) ?? candidates[0];
}

/** Returns the first saved entry that matches `query`, or else a suggested new one. */
export function findEntryToEdit(
  household: Household,
  query: EntryQuery,
): Entry | EntryData | undefined {
  const savedEntry = selectDayEntries(household, query.date, query.supplierId).find(
    (entry) => !query.session || entry.session === query.session,
  );
  return savedEntry ?? suggestNewEntry(household, query);
}

/** Returns the other saved entry that writing `editedEntry` at `key` would replace. */
export function findReplacedEntry(
  household: Household,
  editedEntry: Entry | EntryData,
  key: EntryKey,
): Entry | undefined {
  const existingEntry = findEntry(household, key);
  const isSameRecord = isSavedEntry(editedEntry) && editedEntry.id === existingEntry?.id;
  return isSameRecord ? undefined : existingEntry;
}

/**
 * Returns the rate of an entry at `key` that has no override. A delivery keeps its stored rate
 * while supplier and date stay the same; otherwise the rate in force applies.
 */
export function getUsualRateMinor(
  household: Household,
  editedEntry: Entry | EntryData,
  key: EntryKey,
): number {
  const storedEntry = isSavedEntry(editedEntry) ? editedEntry : findEntry(household, key);
  const isSameDelivery =
    storedEntry?.supplierId === key.supplierId && storedEntry.date === key.date;
  if (isSameDelivery && storedEntry.status === 'delivered' && !storedEntry.isRateOverridden) {
    return storedEntry.rateMinor;
  }
  const supplier = findSupplier(household, key.supplierId);
  return supplier ? getRateMinor(supplier, household.rateChanges, key.date) : editedEntry.rateMinor;
}
