import { useRecordMutation } from './useRecordMutation';

export function useSavePayment() {
  return useRecordMutation((repository) => repository.savePayment);
}

export function useDeletePayment() {
  return useRecordMutation((repository) => repository.deletePayment);
}
