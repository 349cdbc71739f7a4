import { DEFAULT_CURRENCY } from '@/domain/currency';
import type { Household } from '@/domain/records';

import { useSnapshot } from './useSnapshot';

/** Empty while the app is starting or signed out. */
export function useHousehold(): Household {
  return useSnapshot((snapshot) => snapshot.household);
}

export function useCurrency(): string {
  return useSnapshot((snapshot) => snapshot.household.settings?.currency ?? DEFAULT_CURRENCY);
}
