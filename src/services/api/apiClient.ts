import createClient from 'openapi-fetch';

import type { Change, RecordType } from '@/repositories/types';

import type { components, paths } from './schema';
import { requestJson, requestNoContent, type FetchResult } from './sendRequest';

type Schemas = components['schemas'];

export type AuthSession = Schemas['AuthSession'];
export type SyncPage = Schemas['SyncPage'];
export type Credentials = Schemas['CodeSignIn'] | Schemas['PasswordSignIn'] | Schemas['SignUp'];
export type Fetch = (request: Request) => Promise<Response>;
export type ApiClient = ReturnType<typeof createApiClient>;

export const RECORD_PATHS = {
  settings: '/settings',
  supplier: '/suppliers/{id}',
  rateChange: '/rate-changes/{id}',
  entry: '/entries/{id}',
  payment: '/payments/{id}',
} as const satisfies Record<RecordType, keyof paths>;

function createAuthHeaders(token: string) {
  return { Authorization: `Bearer ${token}` };
}

/** Every function rejects with an `ApiError`. */
export function createApiClient(baseUrl: string, fetch: Fetch) {
  const client = createClient<paths>({ baseUrl, fetch });

  function getRemoteConfig(): Promise<Schemas['RemoteConfig']> {
    return requestJson(
      (signal) => client.GET('/config', { signal }),
      (config) => typeof config.adsEnabled === 'boolean',
    );
  }

  function requestCode(email: string): Promise<void> {
    return requestNoContent((signal) => client.POST('/auth/code', { body: { email }, signal }));
  }

  function sendCredentials(body: Credentials, signal: AbortSignal) {
    if (!('password' in body)) {
      return client.POST('/auth/verify', { body, signal });
    }
    if (!('code' in body)) {
      return client.POST('/auth/password', { body, signal });
    }
    return client.POST('/auth/signup', { body, signal });
  }

  function authenticate(credentials: Credentials): Promise<AuthSession> {
    return requestJson(
      (signal) => sendCredentials(credentials, signal),
      (authSession) => typeof authSession.token === 'string',
    );
  }

  function revokeToken(token: string): Promise<void> {
    const headers = createAuthHeaders(token);
    return requestNoContent((signal) => client.DELETE('/auth/session', { headers, signal }));
  }

  function deleteAccount(token: string): Promise<void> {
    const headers = createAuthHeaders(token);
    return requestNoContent((signal) => client.DELETE('/account', { headers, signal }));
  }

  function getChanges(token: string, cursor: string | null): Promise<SyncPage> {
    const headers = createAuthHeaders(token);
    const params = { query: { since: cursor ?? undefined } };
    return requestJson(
      (signal) => client.GET('/sync', { params, headers, signal }),
      (page) => Array.isArray(page.changes) && typeof page.cursor === 'string',
    );
  }

  function sendChange(
    token: string,
    { type, id, updatedAt, data }: Change,
    signal: AbortSignal,
  ): Promise<FetchResult<Change>> {
    const options = { headers: createAuthHeaders(token), signal };
    if (data) {
      const body = { ...data, updatedAt };
      return client.PUT(RECORD_PATHS[type], { ...options, params: { path: { id } }, body });
    }
    if (type === 'settings') {
      throw new Error('A change of type "settings" requires data: the API cannot delete settings');
    }
    const params = { path: { id }, query: { updatedAt } };
    return client.DELETE(RECORD_PATHS[type], { ...options, params });
  }

  /** Resolves to the version that the server holds, whether `change` won or lost. */
  function pushChange(token: string, change: Change): Promise<Change> {
    return requestJson(
      (signal) => sendChange(token, change, signal),
      (stored) => stored.type === change.type && stored.id === change.id,
    );
  }

  return {
    getRemoteConfig,
    requestCode,
    authenticate,
    revokeToken,
    deleteAccount,
    getChanges,
    pushChange,
  };
}
