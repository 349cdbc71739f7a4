import { useRecordMutation } from './useRecordMutation';

export type { UndoToken } from '@/repositories/householdRepository';

export function useUndo() {
  return useRecordMutation((repository) => repository.undoWrites);
}
