import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useHousehold } from '@/hooks/useHousehold';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

/** For a device that has the account's reminders but has not been asked for permission. */
export function ReminderOffer() {
  const { t } = useTranslation();
  const reminder = useHousehold().settings?.reminder;
  const { permission, requestPermission } = useNotificationPermission();

  if (permission !== 'undetermined' || !(reminder?.enabled || reminder?.eveningEnabled)) {
    return null;
  }
  return (
    <Notice
      icon="notifications-outline"
      message={t('reminders.offer')}
      action={{ label: t('reminders.turnOn'), onPress: requestPermission }}
    />
  );
}
