import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnsyncedRecordRow } from '@/components/sync/UnsyncedRecordRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupedList } from '@/components/ui/GroupedList';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackScreen } from '@/components/ui/StackScreen';
import { useSyncNow, useSyncStatus, useUnsyncedRecords } from '@/hooks/useSync';

export default function SyncStatusScreen() {
  const { t } = useTranslation();
  const records = useUnsyncedRecords();
  const { isOnline, hasFailed } = useSyncStatus();
  const syncNow = useSyncNow();
  const [expandedId, setExpandedId] = useState<string>();

  if (records.length === 0) {
    return (
      <StackScreen title={t('sync.title')}>
        <EmptyState
          icon="cloud-done-outline"
          title={t('sync.allSynced')}
          message={t('sync.allSyncedMessage')}
        />
      </StackScreen>
    );
  }

  const failedRecords = records.filter((record) => record.syncState === 'failed');
  const pendingRecords = records.filter((record) => record.syncState === 'pending');

  function renderGroupHeader(syncState: string) {
    if (syncState === 'failed') {
      return <SectionHeader title={t('sync.failedSection')} />;
    }
    return (
      <SectionHeader title={t('sync.waitingSection')} detail={String(pendingRecords.length)} />
    );
  }

  return (
    <StackScreen
      title={t('common.notSynced')}
      footer={
        <Button
          variant="secondary"
          label={t('sync.tryNow')}
          isLoading={syncNow.isPending}
          onPress={() => syncNow.mutate()}
        />
      }
    >
      <GroupedList
        items={[...failedRecords, ...pendingRecords]}
        getGroupKey={(record) => record.syncState}
        renderGroupHeader={renderGroupHeader}
        renderRow={(record) => (
          <UnsyncedRecordRow
            record={record}
            isExpanded={record.id === expandedId}
            onToggle={() => setExpandedId(record.id === expandedId ? undefined : record.id)}
          />
        )}
        header={
          (!isOnline || hasFailed) && (
            <Notice
              tone="warning"
              icon="cloud-offline-outline"
              message={isOnline ? t('sync.unreachable') : t('sync.offline')}
            />
          )
        }
      />
    </StackScreen>
  );
}
