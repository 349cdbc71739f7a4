import { useServices } from '@/contexts/ServicesContext';
import { useAdsEnabled } from '@/hooks/useRemoteConfig';

export function AdSlot() {
  const { Banner } = useServices().adProvider;
  const isEnabled = useAdsEnabled();
  return isEnabled && Banner && <Banner />;
}
