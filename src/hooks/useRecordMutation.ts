import { useMutation } from '@tanstack/react-query';

import { useDataLayer } from '@/contexts/DataContext';
import type { HouseholdRepository } from '@/repositories/householdRepository';

/** A write to the device's records. It starts a sync and does not wait for it. */
export function useRecordMutation<Input, Result>(
  selectWrite: (repository: HouseholdRepository) => (input: Input) => Promise<Result>,
) {
  const { householdRepository, sync } = useDataLayer();
  return useMutation({
    mutationFn: selectWrite(householdRepository),
    onSuccess: () => void sync.requestSync(),
  });
}
