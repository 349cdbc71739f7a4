import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { MIN_DATE } from '@/domain/dates';
import type { RateChange, Supplier } from '@/domain/records';
import { getPrecedingRateMinor, planRepricing } from '@/domain/repricing';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import { useDeleteRateChange } from '@/hooks/useRateChanges';
import { useWriteFeedback } from '@/hooks/useWriteFeedback';

import { RepricingSwitch } from './RepricingSwitch';

interface RateRemovalSheetProps {
  supplier: Supplier;
  rateChange: RateChange;
  onClose: () => void;
}

export function RateRemovalSheet({ supplier, rateChange, onClose }: RateRemovalSheetProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const household = useHousehold();
  const deleteRateChange = useDeleteRateChange();
  const reportWrite = useWriteFeedback();
  const [shouldReprice, setShouldReprice] = useState(false);

  const ratePerLitreMinor = getPrecedingRateMinor(household, supplier, rateChange);
  const repricing = planRepricing(household, { ...rateChange, ratePerLitreMinor });

  function describeRemoval(): string {
    const rate = formatMoney(ratePerLitreMinor);
    return rateChange.effectiveFrom === MIN_DATE
      ? t('rates.removeFromStartMessage', { rate })
      : t('rates.removeMessage', { rate, date: formatDate(rateChange.effectiveFrom) });
  }

  async function removeRateChange() {
    const repricedEntries = shouldReprice ? repricing.entries : [];
    await reportWrite(
      deleteRateChange.mutateAsync({ id: rateChange.id, repricedEntries }),
      t('rates.removed'),
    );
    onClose();
  }

  return (
    <Sheet
      title={t('rates.removeTitle', { rate: formatMoney(rateChange.ratePerLitreMinor) })}
      subtitle={describeRemoval()}
      onClose={onClose}
    >
      <RepricingSwitch repricing={repricing} isOn={shouldReprice} onChange={setShouldReprice} />
      <Button
        variant="destructive"
        label={t('rates.remove')}
        disabled={deleteRateChange.isPending}
        onPress={removeRateChange}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
