import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

/** The outline of Today. Records load once, at startup, so no later screen has to wait. */
export function StartupSkeleton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const blocks = [styles.title, styles.subtitle, styles.hero, styles.supplier, styles.week];

  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.content}>
        {blocks.map((block, index) => (
          <View key={index} style={[block, { backgroundColor: colors.control }]} />
        ))}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.lg },
  title: { width: 96, height: 26, borderRadius: radii.control },
  subtitle: { width: 168, height: 14, borderRadius: radii.control },
  hero: { height: 152, borderRadius: radii.hero },
  supplier: { height: 224, borderRadius: radii.card },
  week: { height: 124, borderRadius: radii.card },
});
