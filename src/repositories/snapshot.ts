import { shallow } from 'zustand/vanilla/shallow';

import type { Household } from '@/domain/records';

import { INITIAL_METADATA, type Metadata } from './metadata';
import { pickRecordData } from './recordData';
import type { Row, Shard } from './shard';
import type { RecordType, UnsyncedRecord, User } from './types';

/** The shards of each record type, by storage key. A write replaces the map that it changes. */
type Tables = { [T in RecordType]: ReadonlyMap<string, Shard<T>> };

/** The in-memory copy of everything in storage. */
export interface DatabaseState {
  owner: User | null;
  metadata: Metadata;
  tables: Tables;
}

/** What the app reads. Every part keeps its identity until it changes. */
export interface Snapshot {
  owner: User | null;
  household: Household;
  /** In push order. */
  unsyncedRecords: readonly UnsyncedRecord[];
  hasDownloaded: boolean;
  hasRecovered: boolean;
}

export const EMPTY_STATE: DatabaseState = {
  owner: null,
  metadata: INITIAL_METADATA,
  tables: {
    settings: new Map(),
    supplier: new Map(),
    rateChange: new Map(),
    entry: new Map(),
    payment: new Map(),
  },
};

export const EMPTY_SNAPSHOT: Snapshot = {
  owner: null,
  household: { settings: null, suppliers: [], rateChanges: [], entries: [], payments: [] },
  unsyncedRecords: [],
  hasDownloaded: false,
  hasRecovered: false,
};

function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return shallow(previous, next) ? previous : next;
}

function listRows<T extends RecordType>(table: ReadonlyMap<string, Shard<T>>): Row<T>[] {
  const rowLists = [...table.keys()].sort().map((shardKey) => table.get(shardKey)?.rows ?? []);
  // `concat` copies whole arrays; `flat` visits each of ten years' rows.
  return new Array<Row<T>>().concat(...rowLists);
}

function updateHousehold(previous: Household, previousTables: Tables, tables: Tables): Household {
  const hasChanged = (type: RecordType) => tables[type] !== previousTables[type];
  const [settingsRow] = listRows(tables.settings);
  const settings = settingsRow ? pickRecordData('settings', settingsRow) : null;

  return reuseIfEqual(previous, {
    settings: hasChanged('settings') ? settings : previous.settings,
    suppliers: hasChanged('supplier') ? listRows(tables.supplier) : previous.suppliers,
    rateChanges: hasChanged('rateChange') ? listRows(tables.rateChange) : previous.rateChanges,
    entries: hasChanged('entry') ? listRows(tables.entry) : previous.entries,
    payments: hasChanged('payment') ? listRows(tables.payment) : previous.payments,
  });
}

function listUnsynced<T extends RecordType>(table: ReadonlyMap<string, Shard<T>>) {
  return [...table.values()].flatMap((shard) => shard.unsyncedRecords);
}

/** Returns the snapshot of `state`, given that `previous` is the snapshot of `previousState`. */
export function updateSnapshot(
  previous: Snapshot,
  previousState: DatabaseState,
  { owner, metadata, tables }: DatabaseState,
): Snapshot {
  return reuseIfEqual(previous, {
    owner,
    household: updateHousehold(previous.household, previousState.tables, tables),
    unsyncedRecords: reuseIfEqual(previous.unsyncedRecords, [
      ...listUnsynced(tables.settings),
      ...listUnsynced(tables.supplier),
      ...listUnsynced(tables.rateChange),
      ...listUnsynced(tables.entry),
      ...listUnsynced(tables.payment),
    ]),
    hasDownloaded: metadata.hasDownloaded,
    hasRecovered: metadata.hasRecovered,
  });
}
