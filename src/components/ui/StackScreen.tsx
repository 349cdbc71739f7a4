import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { Screen } from './Screen';
import { Text } from './Text';

const DISMISS_ICONS = { back: 'chevron-back', close: 'close' } as const;

interface StackScreenProps {
  title?: string;
  /** `close` for a modal route. */
  dismissal?: 'back' | 'close';
  onDismiss?: () => void;
  /** Shown above the header, such as a progress bar. */
  banner?: ReactNode;
  /** A control at the end of the header. */
  action?: ReactNode;
  /** The main buttons, which stay above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A pushed or modal screen, with a centered title. */
export function StackScreen({
  title,
  dismissal = 'back',
  onDismiss = router.back,
  banner,
  action,
  footer,
  children,
}: StackScreenProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  const header = (
    <>
      {banner}
      <View style={styles.header}>
        <IconButton
          icon={DISMISS_ICONS[dismissal]}
          label={t(`common.${dismissal}`)}
          onPress={onDismiss}
        />
        <View style={styles.title}>
          {title ? (
            <Text role="heading" variant="title" align="center" numberOfLines={2}>
              {title}
            </Text>
          ) : null}
        </View>
        <View style={styles.action}>{action}</View>
      </View>
    </>
  );
  const stickyFooter = footer && (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View style={[styles.footer, { backgroundColor: colors.background }]}>{footer}</View>
    </KeyboardStickyView>
  );

  return (
    <Screen header={header} footer={stickyFooter}>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs + spacing.xxs,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
