import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import { Text } from './Text';

const INLINE_ILLUSTRATION_SIZE = 88;

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  /** Smaller, for a list that has other content above it. */
  isInline?: boolean;
  /** The action. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, isInline = false, children }: EmptyStateProps) {
  return (
    <View style={[styles.container, !isInline && styles.fill]}>
      <Illustration icon={icon} size={isInline ? INLINE_ILLUSTRATION_SIZE : undefined} />
      <View style={styles.text}>
        <Text role="heading" variant={isInline ? 'title' : 'subheading'} align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  fill: { flexGrow: 1, justifyContent: 'center' },
  text: { alignSelf: 'stretch', gap: spacing.sm },
});
