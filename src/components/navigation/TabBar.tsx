import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

/** iOS has no trait for the tab role, so VoiceOver would announce none. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TABS = [
  { routeName: 'index', titleKey: 'today.title', icon: 'today' },
  { routeName: 'calendar', titleKey: 'calendar.title', icon: 'calendar' },
  { routeName: 'payments', titleKey: 'payments.title', icon: 'wallet' },
  { routeName: 'summary', titleKey: 'summary.title', icon: 'bar-chart' },
  { routeName: 'settings', titleKey: 'settings.title', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: insets.bottom,
  };

  return (
    <View>
      <OfflineNotice />
      <View role="tablist" style={[styles.bar, barStyle]}>
        {TABS.map(({ routeName, titleKey, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={routeName}
              role={TAB_ROLE}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              <Text variant="micro" color={color} numberOfLines={1} adjustsFontSizeToFit>
                {t(titleKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
});
