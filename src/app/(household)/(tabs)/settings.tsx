import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { AccountSection } from '@/components/settings/AccountSection';
import { PreferenceSection } from '@/components/settings/PreferenceSection';
import { ReminderSection } from '@/components/settings/ReminderSection';
import { SupplierSection } from '@/components/settings/SupplierSection';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TabScreen } from '@/components/ui/TabScreen';
import { Text } from '@/components/ui/Text';

export default function SettingsScreen() {
  const { t } = useTranslation();

  return (
    <TabScreen title={t('settings.title')}>
      <ScrollContent>
        <SupplierSection />
        <ReminderSection />
        <PreferenceSection />
        <AccountSection />
        <Text variant="caption" color="textMuted" align="center">
          {t('common.appName')} {Constants.expoConfig?.version}
        </Text>
      </ScrollContent>
    </TabScreen>
  );
}
