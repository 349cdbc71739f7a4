import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/contexts/ServicesContext';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

import { ReminderOffer } from './ReminderOffer';

export function ReminderPermissionNotice() {
  const { t } = useTranslation();
  const services = useServices();
  const { permission } = useNotificationPermission();

  if (permission !== 'denied') {
    return <ReminderOffer />;
  }
  return (
    <Notice tone="warning" icon="notifications-off-outline" message={t('reminders.denied')}>
      <Button
        variant="raised"
        label={t('reminders.openSystemSettings')}
        onPress={() => services.openSystemSettings()}
      />
    </Notice>
  );
}
