import { Row, type RowProps } from './Row';
import { RowDisclosure } from './RowDisclosure';

interface NavigationRowProps extends Omit<RowProps, 'trailing'> {
  value?: string;
  onPress: () => void;
}

/** A row that opens a screen or a picker. */
export function NavigationRow({ value, ...rowProps }: NavigationRowProps) {
  return <Row trailing={<RowDisclosure value={value} />} {...rowProps} />;
}
