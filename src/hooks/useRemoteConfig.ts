import { useQuery } from '@tanstack/react-query';

import { useDataLayer } from '@/contexts/DataContext';

const REFRESH_INTERVAL_MS = 15 * 60_000;

/** False unless the latest request for the flag succeeded and the flag was on. */
export function useAdsEnabled(): boolean {
  const { data, isSuccess } = useQuery({
    queryKey: ['remoteConfig'],
    queryFn: useDataLayer().api.getRemoteConfig,
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return isSuccess && data.adsEnabled;
}
