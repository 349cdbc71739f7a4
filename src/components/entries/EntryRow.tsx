import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { openEntryEditor } from '@/components/navigation/links';
import { SyncMarker } from '@/components/sync/SyncMarker';
import { IconLabel } from '@/components/ui/IconLabel';
import { Row } from '@/components/ui/Row';
import { RowNote } from '@/components/ui/RowNote';
import { RowValue } from '@/components/ui/RowValue';
import { Tile } from '@/components/ui/Tile';
import { noDeliveryTile, sessionTiles } from '@/constants/icons';
import type { Entry } from '@/domain/records';
import { useFormatter } from '@/hooks/useFormatter';

interface EntryRowProps {
  entry: Entry;
  supplierName: string;
}

export const EntryRow = memo(function EntryRow({ entry, supplierName }: EntryRowProps) {
  const { t } = useTranslation();
  const { formatLitres, formatMoney } = useFormatter();
  const isDelivered = entry.status === 'delivered';
  const session = t(`common.sessions.${entry.session}`);
  const rate = t('common.shortRate', { rate: formatMoney(entry.rateMinor) });

  return (
    <Row
      leading={<Tile {...(isDelivered ? sessionTiles[entry.session] : noDeliveryTile)} />}
      title={supplierName}
      subtitle={`${session} · ${isDelivered ? rate : t('common.noDelivery')}`}
      trailing={
        isDelivered && (
          <RowValue value={formatLitres(entry.qtyMl)} caption={formatMoney(entry.amountMinor)} />
        )
      }
      onPress={() => openEntryEditor(entry)}
    >
      {entry.isRateOverridden && (
        <IconLabel icon="pricetag-outline" label={t('entries.differentRate')} color="primary" />
      )}
      <RowNote note={entry.note} />
      <SyncMarker syncState={entry.syncState} />
    </Row>
  );
});
