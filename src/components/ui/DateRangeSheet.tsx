import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isSameRange, type DateRange, type LocalDate } from '@/domain/dates';
import { getPresetRange, RANGE_PRESETS } from '@/domain/rangePresets';
import { useToday } from '@/hooks/useToday';

import { Button } from './Button';
import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';
import { DateRow } from './DateRow';
import { FieldError } from './FieldError';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

export interface DateRangeSheetProps {
  title: string;
  value: DateRange | null;
  maxDate?: LocalDate;
  /** Never receives a reversed range. */
  onChange: (range: DateRange) => void;
  /** Makes the range optional. */
  onClear?: () => void;
  onClose: () => void;
}

export function DateRangeSheet({
  title,
  value,
  maxDate,
  onChange,
  onClear,
  onClose,
}: DateRangeSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [range, setRange] = useState(value ?? getPresetRange('thisMonth', today));
  const isReversed = range.from > range.to;

  return (
    <Sheet title={title} onClose={onClose}>
      <ChipGroup>
        {RANGE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={t(`common.range.${preset}`)}
            isSelected={isSameRange(range, getPresetRange(preset, today))}
            onPress={() => setRange(getPresetRange(preset, today))}
          />
        ))}
      </ChipGroup>
      <RowGroup>
        {(['from', 'to'] as const).map((bound) => (
          <DateRow
            key={bound}
            title={t(`common.range.${bound}`)}
            value={range[bound]}
            maxDate={maxDate}
            onChange={(date) => setRange({ ...range, [bound]: date })}
          />
        ))}
      </RowGroup>
      <FieldError message={isReversed ? t('validation.reversedRange') : undefined} />
      <Button
        label={t('common.done')}
        disabled={isReversed}
        onPress={() => {
          onClose();
          onChange(range);
        }}
      />
      {onClear && value && (
        <Button
          variant="secondary"
          label={t('common.clear')}
          onPress={() => {
            onClose();
            onClear();
          }}
        />
      )}
    </Sheet>
  );
}
