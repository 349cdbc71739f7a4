import { useTranslation } from 'react-i18next';

import { IconLabel } from '@/components/ui/IconLabel';
import type { SyncState } from '@/domain/records';

/** Marks the row of a record that the server does not have yet. */
export function SyncMarker({ syncState }: { syncState: SyncState }) {
  const { t } = useTranslation();

  if (syncState === 'synced') {
    return null;
  }
  const color = syncState === 'failed' ? 'danger' : 'warning';
  return <IconLabel icon="cloud-offline-outline" label={t('common.notSynced')} color={color} />;
}
