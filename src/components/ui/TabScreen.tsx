import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/layout';
import { useIsShortLayout } from '@/hooks/useLayout';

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
  const isShort = useIsShortLayout();

  const header = (
    <View style={[styles.header, isShort && styles.shortHeader]}>
      <View
        style={[
          styles.titles,
          subtitle !== undefined && styles.flexible,
          isShort && styles.inlineTitles,
        ]}
      >
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {subtitle ? <Text color="textMuted">{subtitle}</Text> : null}
      </View>
      <View style={[styles.actions, subtitle === undefined && styles.flexible]}>{actions}</View>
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
  shortHeader: { paddingTop: spacing.xs, paddingBottom: spacing.xs },
  inlineTitles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  titles: { paddingLeft: spacing.xxs },
  // A subtitle can wrap; without one, the actions give way to the title.
  flexible: { flex: 1 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: sizes.touchTarget,
  },
});
