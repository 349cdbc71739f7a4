import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { DatePicker } from '@/components/ui/DatePicker';
import { Notice } from '@/components/ui/Notice';
import { RowDisclosure } from '@/components/ui/RowDisclosure';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { MIN_DATE } from '@/domain/dates';
import { getRateMinor } from '@/domain/rates';
import type { EntryData, RateChangeData, Supplier } from '@/domain/records';
import { findNextRateChange, planRepricing } from '@/domain/repricing';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import { useToday } from '@/hooks/useToday';

import { RepricingSwitch } from './RepricingSwitch';

interface RateChangeSheetProps {
  supplier: Supplier;
  rateMinor: number;
  onSubmit: (rateChange: RateChangeData, repricedEntries: EntryData[]) => Promise<void>;
  onClose: () => void;
}

export function RateChangeSheet({ supplier, rateMinor, onSubmit, onClose }: RateChangeSheetProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatWeekdayDate } = useFormatter();
  const household = useHousehold();
  const today = useToday();
  const [effectiveFrom, setEffectiveFrom] = useState(today);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [shouldReprice, setShouldReprice] = useState(false);

  const isFromToday = effectiveFrom === today;
  const isFromStart = effectiveFrom === MIN_DATE;
  const isFromDate = !isFromToday && !isFromStart;
  const rateChange = { supplierId: supplier.id, effectiveFrom, ratePerLitreMinor: rateMinor };
  const previousRateMinor = getRateMinor(supplier, household.rateChanges, effectiveFrom);
  const nextChange = findNextRateChange(household, rateChange);
  const repricing = planRepricing(household, rateChange);

  async function submitRateChange() {
    onClose();
    await onSubmit(rateChange, shouldReprice ? repricing.entries : []);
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
            <RowDisclosure value={isFromDate ? formatWeekdayDate(effectiveFrom) : undefined} />
          }
          isChecked={isFromDate}
          onPress={() => setIsPickerOpen(true)}
        />
        <ChoiceRow
          role="radio"
          title={t('rates.fromStart')}
          subtitle={t('rates.fromStartHint')}
          isChecked={isFromStart}
          onPress={() => setEffectiveFrom(MIN_DATE)}
        />
      </RowGroup>
      {nextChange && (
        <Notice
          message={t('rates.nextChange', {
            rate: formatMoney(nextChange.ratePerLitreMinor),
            date: formatDate(nextChange.effectiveFrom),
          })}
        />
      )}
      <RepricingSwitch repricing={repricing} isOn={shouldReprice} onChange={setShouldReprice} />
      <Button label={t('rates.change')} onPress={submitRateChange} />
      {isPickerOpen && (
        <DatePicker
          title={t('rates.fromDate')}
          value={isFromDate ? effectiveFrom : today}
          onChange={setEffectiveFrom}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
}
