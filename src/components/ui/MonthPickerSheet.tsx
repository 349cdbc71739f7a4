import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';
import { getMonth, getYear, listMonthsOfYear, MIN_DATE, type Month } from '@/domain/dates';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';

import { Button } from './Button';
import { Pager } from './Pager';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface MonthPickerSheetProps {
  value: Month;
  onChange: (month: Month) => void;
  onClose: () => void;
}

export function MonthPickerSheet({ value, onChange, onClose }: MonthPickerSheetProps) {
  const { t } = useTranslation();
  const { formatMonth, formatShortMonthName } = useFormatter();
  const currentMonth = getMonth(useToday());
  const [year, setYear] = useState(getYear(value));

  function selectMonth(month: Month) {
    onClose();
    onChange(month);
  }

  return (
    <Sheet title={t('common.month.choose')} onClose={onClose}>
      <Pager
        previousLabel={t('common.month.previousYear')}
        nextLabel={t('common.month.nextYear')}
        hasPrevious={year > getYear(MIN_DATE)}
        hasNext={year < getYear(currentMonth)}
        onStep={(direction) => setYear(year + direction)}
      >
        <Text variant="title">{year}</Text>
      </Pager>
      <View style={styles.grid}>
        {listMonthsOfYear(year).map((month) => (
          <Button
            key={month}
            role="radio"
            aria-label={formatMonth(month)}
            aria-checked={month === value}
            label={formatShortMonthName(month)}
            variant={month === value ? 'primary' : 'secondary'}
            disabled={month > currentMonth}
            onPress={() => selectMonth(month)}
            style={styles.month}
          />
        ))}
      </View>
      <Button
        variant="text"
        label={t('common.month.current')}
        onPress={() => selectMonth(currentMonth)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  month: { flexBasis: '30%', flexGrow: 1 },
});
