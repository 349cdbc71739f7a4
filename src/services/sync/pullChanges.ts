import type { PullResult } from '@/repositories/syncRepository';
import type { AuthSession, SyncPage } from '@/services/api/apiClient';

import type { SyncDependencies } from './types';

function appendPage(pull: PullResult | null, page: SyncPage, deviceTimeMs: number): PullResult {
  // Pages from before a restore describe a database that no longer exists.
  const earlierChanges = pull && !page.requiresFullSync ? pull.changes : [];
  return {
    changes: earlierChanges.concat(page.changes),
    cursor: page.cursor,
    hasMore: page.hasMore,
    requiresFullSync: page.requiresFullSync || Boolean(pull?.requiresFullSync),
    clockOffsetMs: Date.parse(page.serverTime) - deviceTimeMs,
  };
}

/**
 * Stores the pages together, because each page touches every payment shard and would rewrite it.
 * If a request fails, the pages before it are stored and the next pull resumes after them.
 */
export async function pullChanges(
  { api, auth, clock, syncRepository, syncStatusStore }: SyncDependencies,
  authSession: AuthSession,
): Promise<void> {
  let cursor = await syncRepository.getCursor();
  let pull: PullResult | null = null;
  const requestPage = (token: string) => api.getChanges(token, cursor);

  try {
    do {
      const page = await auth.sendAuthenticated(authSession, requestPage);
      pull = appendPage(pull, page, clock.now());
      cursor = page.cursor;
      syncStatusStore.setState(({ downloadedCount }) => ({
        downloadedCount: downloadedCount + page.changes.length,
      }));
    } while (pull.hasMore);
  } finally {
    if (pull && auth.getAuthSession() === authSession) {
      await syncRepository.storePull(pull);
    }
  }
}
