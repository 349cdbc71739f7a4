import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Tile } from '@/components/ui/Tile';
import { MIN_DATE } from '@/domain/dates';
import type { RateChange, Supplier } from '@/domain/records';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';

import { RateRemovalSheet } from './RateRemovalSheet';

export function RateHistory({ supplier }: { supplier: Supplier }) {
  const { t } = useTranslation();
  const { formatFullDate, formatMoney } = useFormatter();
  const { rateChanges } = useHousehold();
  const [changeToRemove, setChangeToRemove] = useState<RateChange>();
  const changes = rateChanges.filter((change) => change.supplierId === supplier.id).reverse();

  function describeStart({ effectiveFrom }: RateChange): string {
    const date = formatFullDate(effectiveFrom);
    return effectiveFrom === MIN_DATE ? t('rates.fromStart') : t('rates.from', { date });
  }

  return (
    <>
      <SectionHeader title={t('rates.history')} />
      <RowGroup>
        {changes.map((change) => {
          const start = describeStart(change);
          return (
            <Row
              key={change.id}
              leading={<Tile icon="pricetag-outline" />}
              title={t('common.ratePerLitre', { rate: formatMoney(change.ratePerLitreMinor) })}
              subtitle={start}
              trailing={
                <IconButton
                  icon="trash-outline"
                  color="textMuted"
                  label={t('rates.removeLabel', { start })}
                  onPress={() => setChangeToRemove(change)}
                />
              }
            />
          );
        })}
        <Row
          leading={<Tile icon="pricetag-outline" tone="neutral" />}
          title={t('common.ratePerLitre', { rate: formatMoney(supplier.ratePerLitreMinor) })}
          subtitle={t('rates.first')}
        />
      </RowGroup>
      {changeToRemove && (
        <RateRemovalSheet
          supplier={supplier}
          rateChange={changeToRemove}
          onClose={() => setChangeToRemove(undefined)}
        />
      )}
    </>
  );
}
