import { createAccountRepository } from '@/repositories/accountRepository';
import { createDatabase } from '@/repositories/database';
import { createHouseholdRepository } from '@/repositories/householdRepository';
import { createSyncHistory } from '@/repositories/syncHistory';
import { createSyncRepository } from '@/repositories/syncRepository';
import type { Clock, KeyValueStorage } from '@/repositories/types';
import { createApiClient, type Fetch } from '@/services/api/apiClient';
import { createAuthService } from '@/services/auth/authService';
import type { TokenStore } from '@/services/types';
import { createAuthSessionStore } from '@/stores/authSessionStore';
import { createSyncStatusStore } from '@/stores/syncStatusStore';

import { createSyncService } from './syncService';

export interface DataLayerOptions {
  apiUrl: string;
  clock: Clock;
  fetch: Fetch;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
}

export type DataLayer = ReturnType<typeof createDataLayer>;

/** Assembles one device's repositories and services. It does no I/O and needs no React Native. */
export function createDataLayer({ apiUrl, clock, fetch, storage, tokenStore }: DataLayerOptions) {
  const database = createDatabase(storage, clock);
  const accountRepository = createAccountRepository(database);
  const syncHistory = createSyncHistory();
  const syncRepository = createSyncRepository(database, syncHistory);
  const householdRepository = createHouseholdRepository(database, syncHistory);

  const authSessionStore = createAuthSessionStore();
  const syncStatusStore = createSyncStatusStore();

  const api = createApiClient(apiUrl, fetch);
  const auth = createAuthService({ api, accountRepository, authSessionStore, tokenStore });
  const syncDependencies = { api, auth, clock, syncRepository, syncStatusStore };
  const sync = createSyncService(syncDependencies, authSessionStore);

  return {
    apiUrl,
    api,
    auth,
    sync,
    accountRepository,
    householdRepository,
    syncRepository,
    authSessionStore,
    snapshotStore: database.snapshotStore,
    syncStatusStore,
  };
}
