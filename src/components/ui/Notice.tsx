import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { tones, type Tone } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  /** A short text action at the end of the message. */
  action?: { label: string; onPress: () => void };
  /** Shown under the message, such as a `raised` button. */
  children?: ReactNode;
}

export function Notice({
  message,
  icon = 'information-circle-outline',
  tone = 'primary',
  action,
  children,
}: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View style={styles.line}>
        <Icon name={icon} color={foreground} />
        <Text variant="captionStrong" color={foreground} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="bodyStrong" color={foreground} align="right">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {children && <View style={styles.footer}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.control, paddingHorizontal: spacing.lg - spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    justifyContent: 'center',
  },
  footer: { paddingBottom: spacing.md },
});
