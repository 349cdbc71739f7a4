import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { DatePicker } from '@/components/ui/DatePicker';
import { RowDisclosure } from '@/components/ui/RowDisclosure';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { planRepricing } from '@/domain/repricing';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import { useSaveRateChange } from '@/hooks/useRateChanges';
import { useToday } from '@/hooks/useToday';
import { useWriteFeedback } from '@/hooks/useWriteFeedback';

import { RepricingSwitch } from './RepricingSwitch';

interface RateChangeSheetProps {
  supplierId: string;
  previousRateMinor: number;
  rateMinor: number;
  onSaved: () => void;
  onClose: () => void;
}

export function RateChangeSheet({
  supplierId,
  previousRateMinor,
  rateMinor,
  onSaved,
  onClose,
}: RateChangeSheetProps) {
  const { t } = useTranslation();
  const { formatMoney, formatWeekdayDate } = useFormatter();
  const household = useHousehold();
  const today = useToday();
  const saveRateChange = useSaveRateChange();
  const reportWrite = useWriteFeedback();
  const [effectiveFrom, setEffectiveFrom] = useState(today);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [shouldReprice, setShouldReprice] = useState(false);

  const isFromToday = effectiveFrom === today;
  const rateChange = { supplierId, effectiveFrom, ratePerLitreMinor: rateMinor };
  const repricing = planRepricing(household, rateChange);

  async function submitRateChange() {
    const repricedEntries = shouldReprice ? repricing.entries : [];
    const isSaved = await reportWrite(saveRateChange.mutateAsync({ rateChange, repricedEntries }));
    onClose();
    if (isSaved) {
      onSaved();
    }
  }

  return (
    <Sheet
      title={t('rates.whenTitle', { rate: formatMoney(rateMinor) })}
      subtitle={t('rates.previous', { rate: formatMoney(previousRateMinor) })}
      onClose={onClose}
    >
      <RowGroup>
        <ChoiceRow
          role="radio"
          title={t('rates.fromToday')}
          isChecked={isFromToday}
          onPress={() => setEffectiveFrom(today)}
        />
        <ChoiceRow
          role="radio"
          title={t('rates.fromDate')}
          trailing={
            <RowDisclosure value={isFromToday ? undefined : formatWeekdayDate(effectiveFrom)} />
          }
          isChecked={!isFromToday}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      <RepricingSwitch repricing={repricing} isOn={shouldReprice} onChange={setShouldReprice} />
      <Button
        label={t('rates.change')}
        disabled={saveRateChange.isPending}
        onPress={submitRateChange}
      />
      {isPickerOpen && (
        <DatePicker
          title={t('rates.fromDate')}
          value={effectiveFrom}
          onChange={setEffectiveFrom}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
}
