import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FillActions } from '@/components/fill/FillActions';
import { FillDayList } from '@/components/fill/FillDayList';
import { InitialBalanceNotice } from '@/components/fill/InitialBalanceNotice';
import { useFillSelection } from '@/components/fill/useFillSelection';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { DateRangeRow } from '@/components/ui/DateRangeRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldError } from '@/components/ui/FieldError';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { toggleItem } from '@/domain/collections';
import { addDays, countDays, DAYS_PER_WEEK } from '@/domain/dates';
import { listUnloggedEntries, MAX_FILL_DAY_COUNT, overlapsInitialBalance } from '@/domain/fill';
import { selectActiveSuppliers } from '@/domain/suppliers';
import { useHousehold } from '@/hooks/useHousehold';
import { useSupplierOptions } from '@/hooks/useSupplierOptions';
import { useToday } from '@/hooks/useToday';

export default function LogDaysScreen() {
  const { t } = useTranslation();
  const household = useHousehold();
  const supplierOptions = useSupplierOptions();
  const today = useToday();
  const [range, setRange] = useState({
    from: addDays(today, -DAYS_PER_WEEK),
    to: addDays(today, -1),
  });
  const [supplierIds, setSupplierIds] = useState(
    selectActiveSuppliers(household).map(({ id }) => id),
  );

  const suppliers = household.suppliers.filter(({ id }) => supplierIds.includes(id));
  const isTooLong = countDays(range) > MAX_FILL_DAY_COUNT;
  const entries = isTooLong ? [] : listUnloggedEntries(household, suppliers, range);
  const selection = useFillSelection(entries);

  return (
    <StackScreen
      dismissal="close"
      title={t('fill.range.title')}
      footer={entries.length > 0 && <FillActions selection={selection} onFilled={router.back} />}
    >
      <ScrollContent>
        <RowGroup>
          <DateRangeRow
            title={t('fill.range.days')}
            value={range}
            maxDate={today}
            onChange={setRange}
          />
        </RowGroup>
        {isTooLong && (
          <FieldError message={t('fill.range.tooLong', { limit: MAX_FILL_DAY_COUNT })} />
        )}
        {supplierOptions.length > 1 && (
          <ChipGroup>
            {supplierOptions.map(({ value, label }) => (
              <Chip
                key={value}
                role="checkbox"
                label={label}
                icon={supplierIds.includes(value) ? 'checkmark' : 'add'}
                isSelected={supplierIds.includes(value)}
                onPress={() => setSupplierIds(toggleItem(supplierIds, value))}
              />
            ))}
          </ChipGroup>
        )}
        {entries.length > 0 && (
          <>
            {suppliers
              .filter((supplier) => overlapsInitialBalance(supplier, range))
              .map((supplier) => (
                <InitialBalanceNotice key={supplier.id} supplier={supplier} />
              ))}
            <Text variant="caption" color="textMuted">
              {t('fill.keepsSaved')}
            </Text>
            <FillDayList selection={selection} />
          </>
        )}
        {entries.length === 0 && !isTooLong && (
          <EmptyState
            isInline
            icon="checkmark-done"
            title={t('fill.range.emptyTitle')}
            message={t('fill.range.emptyMessage')}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}
