import { useRecordMutation } from './useRecordMutation';

export function useSaveSupplier() {
  return useRecordMutation((repository) => repository.saveSupplier);
}
