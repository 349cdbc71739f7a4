import { Mutex } from 'async-mutex';

import type { AuthSession } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/ApiError';
import type { AuthSessionStore } from '@/stores/authSessionStore';
import { IDLE_SYNC_STATUS, type SyncStatus } from '@/stores/syncStatusStore';

import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import type { SyncDependencies } from './types';

/** Each auth session has its own queue, so a stalled request of an ended one delays nothing. */
function createSyncQueue(dependencies: SyncDependencies, authSession: AuthSession) {
  const mutex = new Mutex();
  let queuedSync: Promise<void> | null = null;

  function isActive(): boolean {
    return dependencies.auth.getAuthSession() === authSession;
  }

  function setStatus(status: Partial<SyncStatus>): void {
    if (isActive()) {
      dependencies.syncStatusStore.setState(status);
    }
  }

  async function runSync(): Promise<void> {
    queuedSync = null;
    setStatus({ isSyncing: true });
    try {
      await pullChanges(dependencies, authSession);
      await pushChanges(dependencies, authSession);
      setStatus({ isSyncing: false, hasFailed: false });
    } catch (error) {
      if (isActive() && !(error instanceof ApiError)) {
        console.warn('Sync failed on the device', error);
      }
      setStatus({ isSyncing: false, hasFailed: true });
    }
  }

  function enqueueSync(): Promise<void> {
    queuedSync ??= mutex.runExclusive(runSync);
    return queuedSync;
  }

  return { enqueueSync };
}

export function createSyncService(
  dependencies: SyncDependencies,
  authSessionStore: AuthSessionStore,
) {
  let queue: ReturnType<typeof createSyncQueue> | null = null;

  authSessionStore.subscribe(({ authSession }) => {
    queue = authSession && createSyncQueue(dependencies, authSession);
    dependencies.syncStatusStore.setState(IDLE_SYNC_STATUS);
  });

  /**
   * Resolves after a sync that started after the call; calls during a sync share the next one.
   * It never rejects: the sync status reports a failure.
   */
  async function requestSync(): Promise<void> {
    await queue?.enqueueSync();
  }

  /** Also uploads the records that the server refused before. */
  async function retrySync(): Promise<void> {
    if (queue) {
      await dependencies.syncRepository.requeueFailedRecords();
      await requestSync();
    }
  }

  return { requestSync, retrySync };
}
