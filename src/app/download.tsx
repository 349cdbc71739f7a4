import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useConfirmedSignOut } from '@/hooks/useConfirmedSignOut';
import { useSyncNow, useSyncStatus } from '@/hooks/useSync';
import { useTheme } from '@/hooks/useTheme';

/** Shown until the first pull on this device has finished. */
export default function DownloadScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isOnline, isSyncing, hasFailed, downloadedCount: count } = useSyncStatus();
  const syncNow = useSyncNow();
  const signOut = useConfirmedSignOut();
  const isInterrupted = !isSyncing && (hasFailed || !isOnline);

  return (
    <Screen footer={<Button variant="text" label={t('account.signOut')} onPress={signOut} />}>
      {isInterrupted ? (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('sync.download.failedTitle')}
          message={t('errors.network_error')}
        >
          <Button icon="refresh" label={t('common.retry')} onPress={() => syncNow.mutate()} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="cloud-download-outline"
          title={t('sync.download.title')}
          message={count > 0 ? t('sync.download.progress', { count }) : t('sync.download.message')}
        >
          <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />
        </EmptyState>
      )}
    </Screen>
  );
}
