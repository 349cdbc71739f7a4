import { useRecordMutation } from './useRecordMutation';

export function useSaveEntry() {
  return useRecordMutation((repository) => repository.saveEntry);
}

export function useDeleteEntry() {
  return useRecordMutation((repository) => repository.deleteEntry);
}

export function useFillEntries() {
  return useRecordMutation((repository) => repository.fillEntries);
}
