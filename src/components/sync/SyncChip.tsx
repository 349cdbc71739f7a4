import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Badge } from '@/components/ui/Badge';
import { Touchable } from '@/components/ui/Touchable';
import { durationsMs, sizes } from '@/constants/layout';
import { useUnsyncedCount } from '@/hooks/useSync';

/** Leaves room for the title beside it when the text is large. */
const MAX_WIDTH = 160;

export function SyncChip() {
  const { t } = useTranslation();
  const unsyncedCount = useUnsyncedCount();

  if (unsyncedCount === 0) {
    return null;
  }
  return (
    <Touchable onPress={() => router.navigate('/sync-status')} style={styles.touchTarget}>
      {/* The delay keeps the chip from flashing during a save that syncs at once. */}
      <Animated.View entering={FadeIn.delay(durationsMs.slow)}>
        <Badge tone="warning" icon="cloud-offline-outline" label={t('common.notSynced')} />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { maxWidth: MAX_WIDTH, justifyContent: 'center', minHeight: sizes.touchTarget },
});
