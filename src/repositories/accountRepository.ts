import type { Database } from './database';
import type { User } from './types';

export type AccountRepository = ReturnType<typeof createAccountRepository>;

/** Controls whose records the device holds. It holds one user's at most. */
export function createAccountRepository({ runExclusive, snapshotStore }: Database) {
  /** Reads storage into memory and returns the user who owns it. */
  function loadRecords(): Promise<User | null> {
    return runExclusive(async (records) => {
      await records.load();
      return records.getState().owner;
    });
  }

  /** Keeps the stored records only if `user` already owns them. */
  function setOwner(user: User): Promise<void> {
    return runExclusive(async (records) => {
      if (records.getState().owner?.id !== user.id) {
        await records.clear();
        await records.writeOwner(user);
      }
    });
  }

  function clearRecords(): Promise<void> {
    return runExclusive((records) => records.clear());
  }

  function clearRecordsIfSynced(): Promise<void> {
    return runExclusive(async (records) => {
      if (snapshotStore.getState().unsyncedRecords.length === 0) {
        await records.clear();
      }
    });
  }

  function dismissRecovery(): Promise<void> {
    return runExclusive((records) => records.writeMetadata({ hasRecovered: false }));
  }

  return { loadRecords, setOwner, clearRecords, clearRecordsIfSynced, dismissRecovery };
}
