import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { RowValue } from '@/components/ui/RowValue';
import { sumEntries } from '@/domain/entries';
import type { EntryData } from '@/domain/records';
import { getSupplierName } from '@/domain/suppliers';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';

import type { FillSelection } from './useFillSelection';

export function FillDayList({ selection }: { selection: FillSelection }) {
  const { t } = useTranslation();
  const { formatLitres, formatMoney, formatWeekdayDate } = useFormatter();
  const household = useHousehold();

  function describeDeliveries(entries: readonly EntryData[]): string {
    const [entry] = entries;
    if (!entry || entries.length > 1) {
      return t('fill.deliveryCount', { count: entries.length });
    }
    const session = t(`common.sessions.${entry.session}`);
    return household.suppliers.length > 1
      ? `${session} · ${getSupplierName(household, entry.supplierId)}`
      : session;
  }

  return (
    <RowGroup>
      {selection.days.map(({ date, entries, isSelected }) => {
        const { totalMl, totalMinor } = sumEntries(entries);
        return (
          <ChoiceRow
            key={date}
            role="checkbox"
            title={formatWeekdayDate(date)}
            subtitle={describeDeliveries(entries)}
            trailing={<RowValue value={formatLitres(totalMl)} caption={formatMoney(totalMinor)} />}
            isChecked={isSelected}
            onPress={() => selection.toggleDate(date)}
          />
        );
      })}
    </RowGroup>
  );
}
