import { router } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { planReminders } from '@/domain/reminders';
import { reconcileNotifications } from '@/services/reminders/reconcileNotifications';

import { useHousehold } from './useHousehold';
import { useNotificationPermission } from './useNotificationPermission';
import { useOnForeground } from './useOnForeground';

/** Keeps the device's notifications equal to the plan. A signed-out household plans none. */
export function useReminderScheduling(): void {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const household = useHousehold();
  const { permission } = useNotificationPermission();

  const scheduleReminders = useCallback(() => {
    if (permission === undefined) {
      return;
    }
    const reminders = permission === 'granted' ? planReminders(household, new Date()) : [];
    const notifications = reminders.map(({ id, kind, triggerAtMs }) => ({
      id,
      triggerAtMs,
      title: t(`reminders.notifications.${kind}.title`),
      body: t(`reminders.notifications.${kind}.body`),
    }));
    void reconcileNotifications(notifier, notifications);
  }, [household, notifier, permission, t]);

  useEffect(scheduleReminders, [scheduleReminders]);
  // The date or the time zone may have changed in the background.
  useOnForeground(scheduleReminders);
}

/** Opens Today when a reminder is tapped. */
export function useReminderTaps(): void {
  const { notifier } = useServices();

  useEffect(() => {
    return notifier.subscribeToTaps(() => {
      if (router.canDismiss()) {
        router.dismissTo('/');
      } else {
        router.navigate('/');
      }
    });
  }, [notifier]);
}
