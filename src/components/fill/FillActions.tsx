import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { applyQuantity, sumEntries } from '@/domain/entries';
import type { EntryData } from '@/domain/records';
import { useFillEntries } from '@/hooks/useEntries';
import { useFormatter } from '@/hooks/useFormatter';
import { useWriteFeedback } from '@/hooks/useWriteFeedback';

import type { FillSelection } from './useFillSelection';

interface FillActionsProps {
  selection: FillSelection;
  onFilled: () => void;
}

export function FillActions({ selection, onFilled }: FillActionsProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const fillEntries = useFillEntries();
  const reportWrite = useWriteFeedback();

  const selectedDays = selection.days.filter((day) => day.isSelected);
  const usualEntries = selectedDays.flatMap((day) => day.entries);
  const noDeliveryEntries = usualEntries.map((entry) => applyQuantity(entry, 0));
  const count = selectedDays.length;
  const isDisabled = count === 0 || fillEntries.isPending;

  async function writeEntries(entries: EntryData[], message: string) {
    if (await reportWrite(fillEntries.mutateAsync(entries), message)) {
      onFilled();
    }
  }

  return (
    <>
      <Button
        label={t('fill.addUsual', { amount: formatMoney(sumEntries(usualEntries).totalMinor) })}
        disabled={isDisabled}
        onPress={() => writeEntries(usualEntries, t('fill.added', { count }))}
      />
      <Button
        variant="secondary"
        label={t('fill.markNoDelivery')}
        disabled={isDisabled}
        onPress={() => writeEntries(noDeliveryEntries, t('fill.marked', { count }))}
      />
    </>
  );
}
