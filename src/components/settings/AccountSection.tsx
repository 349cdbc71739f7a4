import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NavigationRow } from '@/components/ui/NavigationRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Tile } from '@/components/ui/Tile';
import { useAuthUser } from '@/hooks/useAuth';
import { useConfirmedSignOut } from '@/hooks/useConfirmedSignOut';
import { useUnsyncedCount } from '@/hooks/useSync';

export function AccountSection() {
  const { t } = useTranslation();
  const user = useAuthUser();
  const count = useUnsyncedCount();
  const signOut = useConfirmedSignOut();

  return (
    <>
      <SectionHeader title={t('account.title')} />
      <RowGroup>
        <NavigationRow
          leading={<Tile icon="mail-outline" />}
          title={user?.email ?? ''}
          subtitle={count > 0 ? t('sync.unsyncedCount', { count }) : t('sync.allSynced')}
          onPress={() => router.navigate('/sync-status')}
        />
        <NavigationRow
          leading={<Tile icon="shield-checkmark-outline" />}
          title={t('privacy.title')}
          onPress={() => router.navigate('/settings/privacy')}
        />
        <Row
          leading={<Tile icon="log-out-outline" />}
          title={t('account.signOut')}
          onPress={signOut}
        />
        <Row
          leading={<Tile icon="trash-outline" tone="danger" />}
          title={t('account.deletion.open')}
          titleColor="danger"
          onPress={() => router.navigate('/settings/delete-account')}
        />
      </RowGroup>
    </>
  );
}
