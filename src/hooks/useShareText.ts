import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { showToast } from '@/stores/toastStore';

/** Returns a function that opens the system's share sheet and reports a failure in a toast. */
export function useShareText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  return (text) =>
    services.shareText(text).catch(() => showToast({ message: t('common.shareFailed') }));
}
