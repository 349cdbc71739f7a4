import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants/layout';
import { addMonths, isSelectableMonth, type Month } from '@/domain/dates';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';

import { Icon } from './Icon';
import { MonthPickerSheet } from './MonthPickerSheet';
import { Pager } from './Pager';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MonthSwitcherProps {
  value: Month;
  onChange: (month: Month) => void;
}

/** Arrows and a picker for any month up to the current one. */
export function MonthSwitcher({ value, onChange }: MonthSwitcherProps) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Pager
      previousLabel={t('common.month.previous')}
      nextLabel={t('common.month.next')}
      hasPrevious={isSelectableMonth(addMonths(value, -1), today)}
      hasNext={isSelectableMonth(addMonths(value, 1), today)}
      onStep={(direction) => onChange(addMonths(value, direction))}
    >
      <Touchable
        accessibilityHint={t('common.month.choose')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <Text variant="title" align="center" style={styles.title}>
          {formatMonth(value)}
        </Text>
        <Icon name="chevron-down" size={16} color="textMuted" />
      </Touchable>
      {isPickerOpen && (
        <MonthPickerSheet
          value={value}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Pager>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  title: { flexShrink: 1 },
});
