import { QueryClient, queryOptions } from '@tanstack/react-query';

import { EMPTY_SNAPSHOT, type Snapshot } from '@/repositories/snapshot';

import type { DataLayer } from './dataLayer';

/** A mutation's variables can hold a password, so the cache drops them soon. */
const MUTATION_GC_TIME_MS = 500;

/** Records that were retained after a 401 are hidden until their owner signs in again. */
function getVisibleSnapshot({ auth, snapshotStore }: DataLayer): Snapshot {
  return auth.getAuthSession() ? snapshotStore.getState() : EMPTY_SNAPSHOT;
}

export function getSnapshotQuery(dataLayer: DataLayer) {
  return queryOptions({
    queryKey: ['snapshot'],
    queryFn: () => getVisibleSnapshot(dataLayer),
    initialData: EMPTY_SNAPSHOT,
    staleTime: Infinity,
  });
}

/** Loads the stored records and the auth session, once. */
export function getStartupQuery({ auth }: DataLayer) {
  return queryOptions({
    queryKey: ['startup'],
    queryFn: async () => {
      await auth.restoreAuthSession();
      return null;
    },
    staleTime: Infinity,
  });
}

/** Creates a client whose snapshot query follows `dataLayer`. */
export function createQueryClient(dataLayer: DataLayer): QueryClient {
  // React Query would pause local reads and writes offline, and compare snapshots row by row.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', structuralSharing: false, retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS },
    },
  });

  function publishSnapshot(): void {
    queryClient.setQueryData(getSnapshotQuery(dataLayer).queryKey, getVisibleSnapshot(dataLayer));
  }
  dataLayer.snapshotStore.subscribe(publishSnapshot);
  dataLayer.authSessionStore.subscribe(publishSnapshot);

  return queryClient;
}
