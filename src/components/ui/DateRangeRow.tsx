import { useState } from 'react';

import { useFormatter } from '@/hooks/useFormatter';

import { DateRangeSheet, type DateRangeSheetProps } from './DateRangeSheet';
import type { IconName } from './Icon';
import { NavigationRow } from './NavigationRow';
import { Tile } from './Tile';

interface DateRangeRowProps extends Omit<DateRangeSheetProps, 'onClose'> {
  icon?: IconName;
  /** Shown while `value` is null. */
  placeholder?: string;
}

export function DateRangeRow({
  icon = 'calendar-outline',
  placeholder,
  ...sheetProps
}: DateRangeRowProps) {
  const { formatPeriod } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <NavigationRow
        leading={<Tile icon={icon} />}
        title={sheetProps.title}
        value={sheetProps.value ? formatPeriod(sheetProps.value) : placeholder}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DateRangeSheet onClose={() => setIsOpen(false)} {...sheetProps} />}
    </>
  );
}
