import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { openPaymentEditor, openSupplierEditor } from '@/components/navigation/links';
import { SyncMarker } from '@/components/sync/SyncMarker';
import { Row } from '@/components/ui/Row';
import { RowValue } from '@/components/ui/RowValue';
import { Tile } from '@/components/ui/Tile';
import { paymentMethodTiles } from '@/constants/icons';
import type { LedgerLine } from '@/domain/ledger';
import { useFormatter } from '@/hooks/useFormatter';

interface LedgerRowProps {
  line: LedgerLine;
  supplierId: string;
}

export function LedgerRow({ line, supplierId }: LedgerRowProps) {
  const { t } = useTranslation();
  const {
    formatBalance,
    formatShortDateRange,
    formatShortDate,
    formatLitres,
    formatMoneyChange,
    formatMonthName,
  } = useFormatter();
  const amounts = (
    <RowValue
      value={formatMoneyChange(line.changeMinor)}
      caption={formatBalance(line.balanceMinor)}
    />
  );

  switch (line.type) {
    case 'initialBalance':
      return (
        <Row
          leading={<Tile icon="book-outline" tone="warning" />}
          title={t('ledger.initialBalance')}
          trailing={amounts}
          onPress={() => openSupplierEditor(supplierId)}
        />
      );
    case 'milk': {
      const dates = formatShortDateRange({ from: line.firstDate, to: line.date });
      return (
        <Row
          leading={<Tile icon="water-outline" />}
          title={t('today.milkInMonth', { month: formatMonthName(line.month) })}
          subtitle={`${dates} · ${formatLitres(line.totalMl)}`}
          trailing={amounts}
          onPress={() =>
            router.navigate({
              pathname: '/month-entries',
              params: { month: line.month, supplierId },
            })
          }
        />
      );
    }
    case 'payment':
      return (
        <Row
          leading={<Tile {...paymentMethodTiles[line.payment.method]} />}
          title={t('payments.payment')}
          subtitle={formatShortDate(line.date)}
          trailing={amounts}
          onPress={() => openPaymentEditor({ id: line.id })}
        >
          <SyncMarker syncState={line.payment.syncState} />
        </Row>
      );
  }
}
