import { useServices } from '@/contexts/ServicesContext';
import { MAX_DATE, MIN_DATE, toInstant, toLocalDate, type LocalDate } from '@/domain/dates';

export interface DatePickerProps {
  title: string;
  value: LocalDate;
  maxDate?: LocalDate;
  onChange: (date: LocalDate) => void;
  onClose: () => void;
}

/** The device's picker for a `LocalDate`. It is open while mounted. */
export function DatePicker({
  title,
  value,
  maxDate = MAX_DATE,
  onChange,
  onClose,
}: DatePickerProps) {
  const { DateTimePicker } = useServices();

  return (
    <DateTimePicker
      mode="date"
      title={title}
      value={toInstant(value, '12:00')}
      minimumDate={toInstant(MIN_DATE)}
      maximumDate={toInstant(maxDate, '23:59')}
      onConfirm={(instant) => {
        onClose();
        onChange(toLocalDate(instant));
      }}
      onDismiss={onClose}
    />
  );
}
