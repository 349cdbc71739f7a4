import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EntryResults } from '@/components/entries/EntryResults';
import { StackScreen } from '@/components/ui/StackScreen';
import { getMonthRange, isLocalDate } from '@/domain/dates';
import { selectEntries } from '@/domain/entries';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';

export default function MonthEntriesScreen() {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const { month = '', supplierId } = useLocalSearchParams<{
    month?: string;
    supplierId?: string;
  }>();
  const household = useHousehold();
  const range = getMonthRange(month);

  if (!isLocalDate(range.from)) {
    return <Redirect href="/calendar" />;
  }
  return (
    <StackScreen title={formatMonth(month)}>
      <EntryResults
        entries={selectEntries(household, range, supplierId)}
        emptyMessage={t('entries.noneInMonth')}
      />
    </StackScreen>
  );
}
