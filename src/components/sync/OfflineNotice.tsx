import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconLabel } from '@/components/ui/IconLabel';
import { spacing } from '@/constants/layout';
import { useSyncStatus } from '@/hooks/useSync';
import { useTheme } from '@/hooks/useTheme';

export function OfflineNotice() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isOnline } = useSyncStatus();

  if (isOnline) {
    return null;
  }
  return (
    <View style={[styles.strip, { backgroundColor: colors.control }]}>
      <IconLabel icon="cloud-offline-outline" label={t('sync.offlineNotice')} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
