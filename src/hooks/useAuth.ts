import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useDataLayer } from '@/contexts/DataContext';
import type { User } from '@/repositories/types';

import { useSnapshot } from './useSnapshot';

export type { AuthSession, Credentials } from '@/services/api/apiClient';

export interface RetainedRecords {
  userId: string;
  email: string;
  unsyncedCount: number;
}

export function useAuthUser(): User | null {
  return useSnapshot((snapshot) => snapshot.owner);
}

export function useRequestCode() {
  return useMutation({ mutationFn: useDataLayer().api.requestCode });
}

/** Resolves to an auth session, which takes effect only through `useStartAuthSession`. */
export function useAuthenticate() {
  return useMutation({ mutationFn: useDataLayer().api.authenticate });
}

export function useStartAuthSession() {
  return useMutation({ mutationFn: useDataLayer().auth.startAuthSession });
}

/** The unsynced records that a 401 left on the device. Another user's sign-in removes them. */
export function useRetainedRecords(): RetainedRecords | null {
  const authUser = useAuthUser();
  const { owner, unsyncedRecords } = useStore(useDataLayer().snapshotStore);
  if (authUser || !owner || unsyncedRecords.length === 0) {
    return null;
  }
  return { userId: owner.id, email: owner.email, unsyncedCount: unsyncedRecords.length };
}

export function useSignOut() {
  return useMutation({ mutationFn: useDataLayer().auth.signOut });
}

export function useDeleteAccount() {
  return useMutation({ mutationFn: useDataLayer().auth.deleteAccount });
}
