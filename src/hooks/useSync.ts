import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useDataLayer } from '@/contexts/DataContext';
import type { UnsyncedRecord } from '@/repositories/types';
import type { SyncStatus } from '@/stores/syncStatusStore';

import { useSnapshot } from './useSnapshot';

export type { RecordError, UnsyncedRecord } from '@/repositories/types';

export function useSyncStatus(): SyncStatus {
  return useStore(useDataLayer().syncStatusStore);
}

export function useUnsyncedRecords(): readonly UnsyncedRecord[] {
  return useSnapshot((snapshot) => snapshot.unsyncedRecords);
}

export function useUnsyncedCount(): number {
  return useSnapshot((snapshot) => snapshot.unsyncedRecords.length);
}

/** Also retries failed records. It resolves even if the sync fails: see `hasFailed`. */
export function useSyncNow() {
  return useMutation({ mutationFn: useDataLayer().sync.retrySync });
}

export function useDiscardRecord() {
  return useMutation({ mutationFn: useDataLayer().syncRepository.discardRecord });
}

/** Reports, until dismissed, that unreadable stored records were set aside to be downloaded. */
export function useStorageRecovery(): { hasRecovered: boolean; dismiss: () => void } {
  const hasRecovered = useSnapshot((snapshot) => snapshot.hasRecovered);
  const { mutate } = useMutation({ mutationFn: useDataLayer().accountRepository.dismissRecovery });
  return { hasRecovered, dismiss: () => mutate() };
}
