import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { SupplierTile } from '@/components/suppliers/SupplierTile';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { sessionTiles } from '@/constants/icons';
import { durationsMs } from '@/constants/layout';
import type { LocalDate } from '@/domain/dates';
import { findOpenDelivery, listDeliveries } from '@/domain/deliveries';
import { getRateMinor } from '@/domain/rates';
import type { Session, Supplier } from '@/domain/records';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import { useIsShortLayout } from '@/hooks/useLayout';
import { useCurrentSession } from '@/hooks/useToday';

import { DeliveryForm } from './DeliveryForm';
import { DeliveryRow } from './DeliveryRow';
import { UnscheduledSupplierCard } from './UnscheduledSupplierCard';

interface SupplierCardProps {
  supplier: Supplier;
  today: LocalDate;
}

export function SupplierCard({ supplier, today }: SupplierCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const household = useHousehold();
  const currentSession = useCurrentSession();
  const isShort = useIsShortLayout();
  const [selectedSession, setSelectedSession] = useState<Session>();
  const [editedTexts, setEditedTexts] = useState<Partial<Record<Session, string>>>({});

  /** Also pins the session, so that the time of day does not switch an edited form. */
  function editQuantity(session: Session, text: string) {
    setSelectedSession(session);
    setEditedTexts({ ...editedTexts, [session]: text });
  }

  const deliveries = listDeliveries(household, supplier, today);
  if (deliveries.length === 0) {
    return <UnscheduledSupplierCard supplier={supplier} today={today} />;
  }

  const openDelivery =
    findOpenDelivery(deliveries, selectedSession) ?? findOpenDelivery(deliveries, currentSession);
  const closedDeliveries = deliveries.filter((delivery) => delivery !== openDelivery);
  const rate = formatMoney(getRateMinor(supplier, household.rateChanges, today));

  return (
    <Animated.View layout={LinearTransition.duration(durationsMs.normal)}>
      <RowGroup>
        <>
          <Row
            leading={<SupplierTile name={supplier.name} />}
            title={supplier.name}
            titleVariant={isShort ? 'bodyStrong' : 'title'}
            subtitle={t('common.ratePerLitre', { rate })}
            trailing={
              openDelivery && (
                <Badge
                  label={t(`common.sessions.${openDelivery.session}`)}
                  {...sessionTiles[openDelivery.session]}
                />
              )
            }
          />
          {openDelivery && (
            <DeliveryForm
              key={openDelivery.session}
              supplierName={supplier.name}
              usualEntry={openDelivery.usualEntry}
              editedText={editedTexts[openDelivery.session]}
              onEdit={(text) => editQuantity(openDelivery.session, text)}
            />
          )}
        </>
        {closedDeliveries.map((delivery) => (
          <DeliveryRow
            key={delivery.session}
            delivery={delivery}
            onOpen={() => setSelectedSession(delivery.session)}
          />
        ))}
      </RowGroup>
    </Animated.View>
  );
}
