import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SyncStatus {
  isOnline: boolean;
  isSyncing: boolean;
  /** Whether the last sync did not finish. A record that the server refused does not count. */
  hasFailed: boolean;
  /** The number of changes received since the sign-in or the start of the app. */
  downloadedCount: number;
}

export type SyncStatusStore = StoreApi<SyncStatus>;

export const IDLE_SYNC_STATUS = { isSyncing: false, hasFailed: false, downloadedCount: 0 };

export function createSyncStatusStore(): SyncStatusStore {
  return createStore<SyncStatus>(() => ({ isOnline: true, ...IDLE_SYNC_STATUS }));
}
