import { useQuery } from '@tanstack/react-query';

import { useDataLayer } from '@/contexts/DataContext';
import type { Snapshot } from '@/repositories/snapshot';
import { getStartupQuery } from '@/services/sync/queries';

import { useSnapshot } from './useSnapshot';

export type AppPhase = 'starting' | 'signedOut' | 'downloading' | 'onboarding' | 'ready';

function selectPhase({ owner, hasDownloaded, household }: Snapshot): AppPhase {
  if (!owner) {
    return 'signedOut';
  }
  // Onboarding before the first pull would give a returning user a second supplier.
  if (!hasDownloaded) {
    return 'downloading';
  }
  return household.settings ? 'ready' : 'onboarding';
}

/** Throws if storage cannot be read. Mounting it again retries. */
export function useAppPhase(): AppPhase {
  const { error, isPending } = useQuery(getStartupQuery(useDataLayer()));
  const phase = useSnapshot(selectPhase);
  // The `throwOnError` option would turn off the retry on mount.
  if (error) {
    throw error;
  }
  return isPending ? 'starting' : phase;
}
