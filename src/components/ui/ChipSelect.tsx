import { Chip } from './Chip';
import { ChipGroup, type ChipGroupProps } from './ChipGroup';
import type { Option } from './OptionSheet';

interface ChipSelectProps<Value> extends Pick<ChipGroupProps, 'layout'> {
  options: readonly Option<Value>[];
  /** Null selects no option. */
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice among chips. */
export function ChipSelect<Value>({ layout, options, value, onChange }: ChipSelectProps<Value>) {
  return (
    <ChipGroup layout={layout}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipGroup>
  );
}
