import { Row, type RowProps } from './Row';
import { SwitchIndicator } from './SwitchIndicator';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      trailing={<SwitchIndicator isOn={isOn} />}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    />
  );
}
