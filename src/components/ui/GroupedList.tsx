import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { FLOATING_AREA_HEIGHT } from './Screen';

const MOUNTED_SCREEN_COUNT = 5;

export interface GroupedListProps<Item> extends Pick<FlatListProps<Item>, 'refreshControl'> {
  /** Items of one group are adjacent. */
  items: readonly Item[];
  getGroupKey: (item: Item) => string;
  renderGroupHeader?: (groupKey: string) => ReactNode;
  renderRow: (item: Item) => ReactNode;
  header?: ReactNode;
  emptyState?: ReactElement;
}

/**
 * A virtualized list whose groups look like `RowGroup`s. It is not a FlashList, which measures rows
 * as zero high on a hidden screen and then mounts all of them.
 */
export function GroupedList<Item extends { id: string }>({
  items,
  getGroupKey,
  renderGroupHeader,
  renderRow,
  header,
  emptyState,
  refreshControl,
}: GroupedListProps<Item>) {
  const { colors } = useTheme();
  const rowColors = { backgroundColor: colors.surface, borderColor: colors.border };

  function isInGroup(index: number, groupKey: string): boolean {
    const item = items[index];
    return item !== undefined && getGroupKey(item) === groupKey;
  }

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const groupKey = getGroupKey(item);
    const isFirst = !isInGroup(index - 1, groupKey);
    const isLast = !isInGroup(index + 1, groupKey);
    return (
      <>
        {isFirst && <View style={styles.groupHeader}>{renderGroupHeader?.(groupKey)}</View>}
        <View style={[styles.row, rowColors, isFirst && styles.firstRow, isLast && styles.lastRow]}>
          {renderRow(item)}
        </View>
      </>
    );
  }

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.id}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      refreshControl={refreshControl}
      windowSize={MOUNTED_SCREEN_COUNT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: FLOATING_AREA_HEIGHT },
  header: { gap: spacing.md },
  groupHeader: { paddingTop: spacing.md, paddingBottom: spacing.sm + spacing.xxs },
  row: { borderWidth: 1, borderTopWidth: 0 },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
