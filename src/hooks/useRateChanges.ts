import { useRecordMutation } from './useRecordMutation';

export function useSaveRateChange() {
  return useRecordMutation((repository) => repository.saveRateChange);
}

export function useDeleteRateChange() {
  return useRecordMutation((repository) => repository.deleteRateChange);
}
