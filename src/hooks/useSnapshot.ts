import { useQuery } from '@tanstack/react-query';

import { useDataLayer } from '@/contexts/DataContext';
import type { Snapshot } from '@/repositories/snapshot';
import { getSnapshotQuery } from '@/services/sync/queries';

/** Renders only when the identity of the selected value changes. */
export function useSnapshot<Selected>(select: (snapshot: Snapshot) => Selected): Selected {
  return useQuery({ ...getSnapshotQuery(useDataLayer()), select }).data;
}
