import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AuthSession } from '@/services/api/apiClient';

interface AuthSessionState {
  authSession: AuthSession | null;
}

export type AuthSessionStore = StoreApi<AuthSessionState>;

export function createAuthSessionStore(): AuthSessionStore {
  return createStore<AuthSessionState>(() => ({ authSession: null }));
}
