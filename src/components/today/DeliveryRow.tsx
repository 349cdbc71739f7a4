import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';

import { openEntryEditor } from '@/components/navigation/links';
import { Icon } from '@/components/ui/Icon';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { Row } from '@/components/ui/Row';
import { RowValue } from '@/components/ui/RowValue';
import { Tile } from '@/components/ui/Tile';
import { noDeliveryTile, sessionTiles } from '@/constants/icons';
import type { Delivery } from '@/domain/deliveries';
import { useEntryLabels } from '@/hooks/useEntryLabels';
import { useFormatter } from '@/hooks/useFormatter';

interface DeliveryRowProps {
  delivery: Delivery;
  /** Opens the form of a delivery that is not saved yet. */
  onOpen: () => void;
}

export function DeliveryRow({ delivery, onOpen }: DeliveryRowProps) {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity } = useFormatter();
  const { describeEntry } = useEntryLabels();
  const { session, usualEntry, savedEntry } = delivery;

  if (!savedEntry) {
    return (
      <NavigationRow
        leading={<Icon name={sessionTiles[session].icon} size={16} color="textMuted" />}
        title={t(`common.sessions.${session}`)}
        titleColor="textMuted"
        value={t('today.usually', { quantity: formatQuantity(usualEntry.qtyMl) })}
        onPress={onOpen}
      />
    );
  }

  const isDelivered = savedEntry.status === 'delivered';
  return (
    <Animated.View entering={FadeIn}>
      <Row
        leading={
          isDelivered ? <Tile icon="checkmark" tone="success" /> : <Tile {...noDeliveryTile} />
        }
        title={describeEntry(savedEntry)}
        subtitle={isDelivered ? formatMoney(savedEntry.amountMinor) : undefined}
        trailing={<RowValue value={t('common.change')} color="primary" />}
        onPress={() => openEntryEditor(savedEntry)}
      />
    </Animated.View>
  );
}
