import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/layout';

import { Screen } from './Screen';
import { Text } from './Text';

interface TabScreenProps {
  title: string;
  subtitle?: string;
  /** Controls at the end of the header. */
  actions?: ReactNode;
  /** Fixed between the content and the tab bar. */
  footer?: ReactNode;
  floatingAction?: ReactNode;
  children: ReactNode;
}

/** A tab's screen, with a large title. */
export function TabScreen({ title, subtitle, actions, ...screenProps }: TabScreenProps) {
  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {subtitle ? <Text color="textMuted">{subtitle}</Text> : null}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );

  return <Screen edges={['top', 'left', 'right']} header={header} {...screenProps} />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  titles: { maxWidth: '70%', paddingLeft: spacing.xxs },
  actions: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: sizes.touchTarget,
  },
});
