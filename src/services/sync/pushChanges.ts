import type { RecordKey } from '@/repositories/types';
import type { AuthSession } from '@/services/api/apiClient';
import { ApiError, hasErrorCode } from '@/services/api/ApiError';

import type { SyncDependencies } from './types';

/** Without a limit, a stalled connection would cost one timeout for each pending record. */
const MAX_CONNECTION_ERROR_COUNT = 3;

async function pushRecord(
  { api, auth, syncRepository }: SyncDependencies,
  authSession: AuthSession,
  key: RecordKey,
): Promise<void> {
  const change = await syncRepository.startPush(key);
  if (!change) {
    return;
  }
  try {
    const sendChange = (token: string) => api.pushChange(token, change);
    await syncRepository.storePushResponse(await auth.sendAuthenticated(authSession, sendChange));
  } catch (error) {
    if (!hasErrorCode(error, 'validation_failed', 'record_limit_reached')) {
      throw error;
    }
    await syncRepository.markFailed(change, { code: error.code, fields: error.fields });
  }
}

/** Continues past a record's error, and rejects at the end if any record needs a retry. */
export async function pushChanges(
  dependencies: SyncDependencies,
  authSession: AuthSession,
): Promise<void> {
  let lastError: ApiError | null = null;
  let connectionErrorCount = 0;

  for (const key of dependencies.syncRepository.listPendingKeys()) {
    try {
      await pushRecord(dependencies, authSession, key);
    } catch (error) {
      if (hasErrorCode(error, 'network_error', 'rate_limited')) {
        connectionErrorCount += 1;
      }
      if (!(error instanceof ApiError) || connectionErrorCount === MAX_CONNECTION_ERROR_COUNT) {
        throw error;
      }
      lastError = error;
    }
  }
  if (lastError) {
    throw lastError;
  }
}
