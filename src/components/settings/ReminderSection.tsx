import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ReminderSettings } from '@/domain/records';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useSettingsEditor } from '@/hooks/useSettingsEditor';

import { ReminderPermissionNotice } from './ReminderPermissionNotice';
import { ReminderRow } from './ReminderRow';

export function ReminderSection() {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettingsEditor();
  const { permission, requestPermission } = useNotificationPermission();
  const { reminder } = settings;

  function updateReminder(changes: Partial<ReminderSettings>) {
    void updateSettings({ reminder: changes });
    if ((changes.enabled || changes.eveningEnabled) && permission === 'undetermined') {
      void requestPermission();
    }
  }

  return (
    <>
      <SectionHeader title={t('reminders.title')} />
      <ReminderPermissionNotice />
      <RowGroup>
        <ReminderRow
          title={t('reminders.daily')}
          session="morning"
          isEnabled={reminder.enabled}
          time={reminder.morningTime}
          onToggle={(enabled) => updateReminder({ enabled })}
          onTimeChange={(morningTime) => updateReminder({ morningTime })}
        />
        <ReminderRow
          title={t('reminders.evening')}
          session="evening"
          isEnabled={reminder.eveningEnabled}
          time={reminder.eveningTime}
          onToggle={(eveningEnabled) => updateReminder({ eveningEnabled })}
          onTimeChange={(eveningTime) => updateReminder({ eveningTime })}
        />
      </RowGroup>
    </>
  );
}
