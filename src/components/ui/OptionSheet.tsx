import { ChoiceRow } from './ChoiceRow';
import type { IconName } from './Icon';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map((option) => (
          <ChoiceRow
            key={String(option.value)}
            role="radio"
            title={option.label}
            isChecked={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
