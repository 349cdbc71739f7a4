import NetInfo, {
  type NetInfoChangeHandler,
  type NetInfoState,
} from '@react-native-community/netinfo';

import type { Household } from '@/domain/records';
import { RECORD_TYPES, SETTINGS_ID, type Change, type RecordType } from '@/repositories/types';
import { RECORD_PATHS } from '@/services/api/apiClient';
import type { paths } from '@/services/api/schema';

import {
  buildAuthSession,
  buildChanges,
  buildErrorResponse,
  type FakeError,
} from './sync/support/fixtures';

export { TEST_EMAIL } from './sync/support/fixtures';

export const API_URL = 'https://api.example.com';
export const TEST_CODE = '481906';
export const TEST_PASSWORD = 'correct-password';

const PAGE_SIZE = 1000;

/** A method and a path of the OpenAPI file, such as `PUT /entries/{id}`. */
export type Route = `${'GET' | 'POST' | 'PUT' | 'DELETE'} ${keyof paths}`;

export interface ReceivedRequest {
  route: Route;
  /** The `{id}` of the path. */
  id: string | undefined;
  query: Record<string, string>;
  body: Record<string, unknown>;
  token: string | undefined;
}

export type FakeApi = ReturnType<typeof installFakeApi>;

type Handler = (request: ReceivedRequest) => Response | Promise<Response>;

async function parseRequest(request: Request): Promise<ReceivedRequest> {
  const { pathname, searchParams } = new URL(request.url);
  const [, resource, segment] = pathname.split('/');
  const id = resource === 'auth' ? undefined : segment;
  const path = id ? `/${resource}/{id}` : pathname;
  return {
    route: `${request.method} ${path}` as Route,
    id,
    query: Object.fromEntries(searchParams),
    body: JSON.parse((await request.text()) || '{}'),
    token: request.headers.get('Authorization')?.replace('Bearer ', ''),
  };
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

function signIn({ body }: ReceivedRequest): Response {
  if ('code' in body && String(body.code).replace(/\s/g, '') !== TEST_CODE) {
    return buildErrorResponse({ code: 'invalid_code' });
  }
  if (!('code' in body) && body.password !== TEST_PASSWORD) {
    return buildErrorResponse({ code: 'invalid_credentials' });
  }
  return Response.json(buildAuthSession(String(body.email).trim().toLowerCase()));
}

/**
 * Replaces `fetch` and NetInfo's events with an in-memory API at `API_URL`. It validates nothing:
 * the tests in test/sync hold the app to the real server. Call it before rendering.
 */
export function installFakeApi() {
  const defaultToken = buildAuthSession().token;
  const requests: ReceivedRequest[] = [];
  const overrides = new Map<Route, Handler>();
  const netInfoListeners = new Set<NetInfoChangeHandler>();
  /** Each account's accepted writes, oldest first. A cursor is an index into the log. */
  const logsByToken = new Map<string, Change[]>();
  let isOnline = true;
  let adsEnabled = false;

  function getLog(token = defaultToken): Change[] {
    const log = logsByToken.get(token) ?? [];
    logsByToken.set(token, log);
    return log;
  }

  function readPage({ query, token }: ReceivedRequest): Response {
    const startIndex = Number(query.since ?? 0);
    const changes = getLog(token).slice(startIndex, startIndex + PAGE_SIZE);
    const endIndex = startIndex + changes.length;
    return Response.json({
      changes,
      cursor: String(endIndex),
      hasMore: endIndex < getLog(token).length,
      requiresFullSync: false,
      serverTime: new Date().toISOString(),
    });
  }

  function writeRecord({ route, id = SETTINGS_ID, query, body, token }: ReceivedRequest): Response {
    const type = RECORD_TYPES.find((recordType) => route.endsWith(RECORD_PATHS[recordType]));
    const { updatedAt = query.updatedAt, ...fields } = body;
    const change = { type, id, updatedAt, data: route.startsWith('PUT') ? fields : null } as Change;
    const versions = getLog(token).filter((stored) => stored.type === type && stored.id === id);
    const stored = versions.at(-1);
    if (stored && stored.updatedAt >= change.updatedAt) {
      return Response.json(stored);
    }
    getLog(token).push(change);
    return Response.json(change);
  }

  function handleRequest(request: ReceivedRequest): Response {
    switch (request.route) {
      case 'GET /health':
        return Response.json({ status: 'ok' });
      case 'GET /config':
        return Response.json({ adsEnabled });
      case 'GET /sync':
        return readPage(request);
      case 'POST /auth/verify':
      case 'POST /auth/password':
      case 'POST /auth/signup':
        return signIn(request);
      case 'POST /auth/code':
      case 'DELETE /auth/session':
        return new Response(null, { status: 204 });
      case 'DELETE /account':
        getLog(request.token).length = 0;
        return new Response(null, { status: 204 });
      default:
        return writeRecord(request);
    }
  }

  function getNetInfoState(): NetInfoState {
    return { isConnected: isOnline, isInternetReachable: isOnline } as NetInfoState;
  }

  function setOnline(nextIsOnline: boolean): void {
    isOnline = nextIsOnline;
    netInfoListeners.forEach((listener) => listener(getNetInfoState()));
  }

  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    netInfoListeners.add(listener);
    listener(getNetInfoState());
    return () => netInfoListeners.delete(listener);
  });

  globalThis.fetch = async (input) => {
    if (!isOnline || !(input instanceof Request) || !input.url.startsWith(API_URL)) {
      throw new TypeError('Network request failed');
    }
    const request = await parseRequest(input);
    requests.push(request);
    const handler = overrides.get(request.route) ?? handleRequest;
    return Promise.race([handler(request), rejectOnAbort(input.signal)]);
  };

  return {
    goOffline: () => setOnline(false),
    goOnline: () => setOnline(true),

    setAdsEnabled(isEnabled: boolean): void {
      adsEnabled = isEnabled;
    },

    /** Stores records for home@example.com, as if another device had synced them. */
    seedRecords(household: Partial<Household>, updatedAt = new Date().toISOString()): void {
      getLog().push(...buildChanges(household, updatedAt));
    },

    /** Returns the latest change of each of home@example.com's records of `type`. */
    getChanges<T extends RecordType>(type: T): Change<T>[] {
      const changes = getLog().filter((change): change is Change<T> => change.type === type);
      return [...new Map(changes.map((change) => [change.id, change])).values()];
    },

    /** Returns the requests that arrived, oldest first. */
    getRequests(route?: Route): ReceivedRequest[] {
      return requests.filter((request) => !route || request.route === route);
    },

    /** Answers `route` with `error` until `restoreRoute`. */
    failRoute(route: Route, error: FakeError): void {
      overrides.set(route, () => buildErrorResponse(error));
    },

    /** Leaves requests to `route` unanswered until the returned function is called. */
    hangRoute(route: Route): () => void {
      let release = () => {};
      const released = new Promise<void>((resolve) => {
        release = resolve;
      });
      overrides.set(route, (request) => released.then(() => handleRequest(request)));
      return release;
    },

    restoreRoute(route: Route): void {
      overrides.delete(route);
    },
  };
}
