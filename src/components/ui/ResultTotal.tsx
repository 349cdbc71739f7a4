import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Tile } from './Tile';

interface ResultTotalProps {
  count: string;
  total: string;
}

/** The card above a searched or filtered list. */
export function ResultTotal({ count, total }: ResultTotalProps) {
  return (
    <RowGroup>
      <Row
        leading={<Tile icon="calculator-outline" />}
        title={total}
        titleVariant="title"
        subtitle={count}
      />
    </RowGroup>
  );
}
