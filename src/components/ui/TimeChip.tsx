import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { toInstant, toLocalTime, type LocalTime } from '@/domain/dates';
import { useToday } from '@/hooks/useToday';

import { Chip } from './Chip';

interface TimeChipProps {
  title: string;
  value: LocalTime;
  onChange: (time: LocalTime) => void;
}

/** A chip that shows a time of day and opens the device's time picker. */
export function TimeChip({ title, value, onChange }: TimeChipProps) {
  const { DateTimePicker } = useServices();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip label={value} aria-label={`${title}: ${value}`} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DateTimePicker
          mode="time"
          title={title}
          value={toInstant(today, value)}
          onConfirm={(instant) => {
            setIsOpen(false);
            onChange(toLocalTime(instant));
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
