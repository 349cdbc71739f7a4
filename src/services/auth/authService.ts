import { Mutex } from 'async-mutex';

import type { AccountRepository } from '@/repositories/accountRepository';
import type { ApiClient, AuthSession } from '@/services/api/apiClient';
import { hasErrorCode } from '@/services/api/ApiError';
import type { TokenStore } from '@/services/types';
import type { AuthSessionStore } from '@/stores/authSessionStore';

interface AuthServiceDependencies {
  api: ApiClient;
  accountRepository: AccountRepository;
  authSessionStore: AuthSessionStore;
  tokenStore: TokenStore;
}

export type AuthService = ReturnType<typeof createAuthService>;

/**
 * The token and the records are in separate stores, and a user is signed in only if both exist.
 * Each transition orders its writes so that `restoreAuthSession` can finish it after a crash.
 */
export function createAuthService({
  api,
  accountRepository,
  authSessionStore,
  tokenStore,
}: AuthServiceDependencies) {
  const mutex = new Mutex();

  function getAuthSession(): AuthSession | null {
    return authSessionStore.getState().authSession;
  }

  function restoreAuthSession(): Promise<void> {
    return mutex.runExclusive(async () => {
      const [user, token] = await Promise.all([
        accountRepository.loadRecords(),
        tokenStore.getToken(),
      ]);
      if (user && token) {
        authSessionStore.setState({ authSession: { user, token } });
      } else if (user) {
        await accountRepository.clearRecordsIfSynced();
      } else if (token) {
        // The iOS Keychain keeps a token after the app is uninstalled.
        await tokenStore.removeToken();
      }
    });
  }

  /** Removes the retained records of any other user. */
  function startAuthSession(authSession: AuthSession): Promise<void> {
    return mutex.runExclusive(async () => {
      // One user's token must never be paired with another user's records.
      authSessionStore.setState({ authSession: null });
      await tokenStore.removeToken();
      await accountRepository.setOwner(authSession.user);
      await tokenStore.setToken(authSession.token);
      authSessionStore.setState({ authSession });
    });
  }

  /** Does nothing if `authSession` has already ended. */
  function endAuthSession(authSession: AuthSession, clearRecords: () => Promise<void>) {
    return mutex.runExclusive(async () => {
      if (getAuthSession() !== authSession) {
        return;
      }
      try {
        await clearRecords();
      } finally {
        authSessionStore.setState({ authSession: null });
        await tokenStore.removeToken();
      }
    });
  }

  function assertActive(authSession: AuthSession): void {
    if (getAuthSession() !== authSession) {
      throw new Error(`The auth session of user ${authSession.user.id} has ended`);
    }
  }

  /** Ends `authSession` if the API answers `request` with its own 401. */
  async function handleUnauthorized<Result>(
    authSession: AuthSession,
    request: Promise<Result>,
  ): Promise<Result> {
    try {
      return await request;
    } catch (error) {
      if (hasErrorCode(error, 'account_deleted')) {
        await endAuthSession(authSession, accountRepository.clearRecords);
      } else if (hasErrorCode(error, 'unauthorized')) {
        await endAuthSession(authSession, accountRepository.clearRecordsIfSynced);
      }
      throw error;
    }
  }

  /** Rejects, whatever the response, if `authSession` has ended by the time it arrives. */
  async function sendAuthenticated<Result>(
    authSession: AuthSession,
    send: (token: string) => Promise<Result>,
  ): Promise<Result> {
    assertActive(authSession);
    const request = handleUnauthorized(authSession, send(authSession.token));
    return request.finally(() => assertActive(authSession));
  }

  async function signOut(): Promise<void> {
    const authSession = getAuthSession();
    if (authSession) {
      // Sign-out works offline. A token that is not revoked exists nowhere else, and expires.
      api.revokeToken(authSession.token).catch(() => undefined);
      await endAuthSession(authSession, accountRepository.clearRecords);
    }
  }

  async function deleteAccount(): Promise<void> {
    const authSession = getAuthSession();
    if (!authSession) {
      throw new Error('deleteAccount requires an auth session');
    }
    await handleUnauthorized(authSession, api.deleteAccount(authSession.token));
    await endAuthSession(authSession, accountRepository.clearRecords);
  }

  return {
    getAuthSession,
    restoreAuthSession,
    startAuthSession,
    sendAuthenticated,
    signOut,
    deleteAccount,
  };
}
