import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useStorageRecovery } from '@/hooks/useSync';

export function RecoveryNotice() {
  const { t } = useTranslation();
  const { hasRecovered, dismiss } = useStorageRecovery();

  return (
    hasRecovered && (
      <Notice
        tone="warning"
        icon="cloud-download-outline"
        message={t('sync.recovered')}
        action={{ label: t('common.close'), onPress: dismiss }}
      />
    )
  );
}
