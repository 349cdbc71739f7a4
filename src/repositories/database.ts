import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { createRecordStorage, type RecordStorage } from './recordStorage';
import { EMPTY_SNAPSHOT, updateSnapshot } from './snapshot';
import type { Clock, KeyValueStorage } from './types';

export type Database = ReturnType<typeof createDatabase>;

/** The device's records: one writer at a time, and a snapshot for any number of readers. */
export function createDatabase(storage: KeyValueStorage, clock: Clock) {
  const mutex = new Mutex();
  const records = createRecordStorage(storage, clock);
  const snapshotStore = createStore(() => EMPTY_SNAPSHOT);

  /** Runs operations in call order. What one stored is published before it resolves or rejects. */
  function runExclusive<Result>(
    operation: (records: RecordStorage) => Promise<Result> | Result,
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      const previousState = records.getState();
      try {
        return await operation(records);
      } finally {
        const state = records.getState();
        snapshotStore.setState((snapshot) => updateSnapshot(snapshot, previousState, state), true);
      }
    });
  }

  return { snapshotStore, runExclusive };
}
