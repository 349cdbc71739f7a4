import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** A total or a count at the end of the line. */
  detail?: string;
}

export function SectionHeader({ title, detail }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="sectionLabel" color="textMuted">
        {title}
      </Text>
      {detail ? (
        <Text variant="captionStrong" color="textMuted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
  },
});
