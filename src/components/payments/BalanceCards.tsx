import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openSettlement } from '@/components/navigation/links';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/layout';
import { getBalanceStatus, listBalances, type SupplierBalance } from '@/domain/balance';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import { useIsCompactLayout } from '@/hooks/useLayout';

/** A longer amount needs a card of full width. */
const MAX_HALF_WIDTH_LENGTH = 10;

function BalanceCard({ supplier, balanceMinor }: SupplierBalance) {
  const { t } = useTranslation();
  const { formatBalance, formatMoney } = useFormatter();
  const isCompact = useIsCompactLayout();
  const status = getBalanceStatus(balanceMinor);
  const amount = formatMoney(Math.abs(balanceMinor));
  const name = supplier.active
    ? supplier.name
    : t('common.archivedSupplier', { name: supplier.name });
  const isFullWidth = isCompact || amount.length > MAX_HALF_WIDTH_LENGTH;

  return (
    <Card style={[styles.card, isFullWidth && styles.fullWidth]}>
      <Touchable
        aria-label={`${name}: ${formatBalance(balanceMinor)}`}
        accessibilityHint={t('ledger.title')}
        onPress={() =>
          router.navigate({ pathname: '/balance-history', params: { supplierId: supplier.id } })
        }
        style={styles.balance}
      >
        <View style={styles.nameLine}>
          <Text variant="captionStrong" color="textMuted" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Icon name="chevron-forward" size={14} color="textMuted" />
        </View>
        <Text variant="subheading" color={status === 'advance' ? 'success' : 'text'}>
          {amount}
        </Text>
      </Touchable>
      <View style={styles.footer}>
        <Badge
          label={t(`common.balanceStatus.${status}`)}
          tone={status === 'due' ? 'neutral' : 'success'}
        />
        {status === 'due' && (
          <Button
            variant="text"
            shape="inline"
            label={t('payments.settleUp')}
            accessibilityHint={supplier.name}
            onPress={() => openSettlement(supplier.id)}
          />
        )}
      </View>
    </Card>
  );
}

export function BalanceCards() {
  const balances = listBalances(useHousehold());

  return (
    <View style={styles.grid}>
      {balances.map((balance) => (
        <BalanceCard key={balance.supplier.id} {...balance} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: {
    flexBasis: '45%',
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingTop: 0,
    paddingBottom: spacing.xs,
  },
  fullWidth: { flexBasis: '100%' },
  balance: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingTop: spacing.md,
  },
  nameLine: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
  },
});
