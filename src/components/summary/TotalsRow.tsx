import { StyleSheet, View } from 'react-native';

import { Row, type RowProps } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/layout';
import type { EntryTotals } from '@/domain/entries';
import { useFormatter } from '@/hooks/useFormatter';

const AMOUNT_COLUMN_WIDTH = 68;

interface TotalsRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'onPress'> {
  totals: EntryTotals;
}

/** A table row with a column for litres and one for the amount. */
export function TotalsRow({ totals, ...rowProps }: TotalsRowProps) {
  const { formatLitres, formatMoney } = useFormatter();

  const columns = (
    <View style={styles.columns}>
      <Text color="textMuted" isTabular>
        {formatLitres(totals.totalMl)}
      </Text>
      <Text variant="bodyStrong" align="right" isTabular style={styles.amount}>
        {formatMoney(totals.totalMinor)}
      </Text>
    </View>
  );

  return <Row titleVariant="body" trailing={columns} {...rowProps} />;
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  amount: { minWidth: AMOUNT_COLUMN_WIDTH },
});
