import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

const CHECKED_ICONS = { radio: 'radio-button-on', checkbox: 'checkmark-circle' } as const;

interface ChoiceRowProps extends Omit<RowProps, 'leading'> {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, isChecked, ...rowProps }: ChoiceRowProps) {
  return (
    <Row
      role={role}
      aria-checked={isChecked}
      leading={
        <Icon
          name={isChecked ? CHECKED_ICONS[role] : 'ellipse-outline'}
          size={24}
          color={isChecked ? 'primary' : 'inputBorder'}
        />
      }
      {...rowProps}
    />
  );
}
