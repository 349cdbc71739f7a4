import { useRecordMutation } from './useRecordMutation';

export function useSaveSettings() {
  return useRecordMutation((repository) => repository.saveSettings);
}
