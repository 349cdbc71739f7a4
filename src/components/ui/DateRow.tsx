import { useState } from 'react';

import { useFormatter } from '@/hooks/useFormatter';

import { DatePicker, type DatePickerProps } from './DatePicker';
import { FieldError } from './FieldError';
import { NavigationRow } from './NavigationRow';
import { Tile } from './Tile';

interface DateRowProps extends Omit<DatePickerProps, 'onClose'> {
  error?: string;
}

export function DateRow({ error, ...pickerProps }: DateRowProps) {
  const { formatRelativeDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <NavigationRow
        leading={<Tile icon="calendar-outline" />}
        title={pickerProps.title}
        value={formatRelativeDate(pickerProps.value)}
        onPress={() => setIsOpen(true)}
      >
        <FieldError message={error} />
      </NavigationRow>
      {isOpen && <DatePicker onClose={() => setIsOpen(false)} {...pickerProps} />}
    </>
  );
}
