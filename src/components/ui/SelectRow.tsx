import { useState } from 'react';

import type { IconName } from './Icon';
import { NavigationRow } from './NavigationRow';
import { OptionSheet, type OptionSheetProps } from './OptionSheet';
import { Tile } from './Tile';

interface SelectRowProps<Value> extends Omit<OptionSheetProps<Value>, 'onClose'> {
  icon: IconName;
}

/** A row that shows the selected option and opens a sheet of all `options`. */
export function SelectRow<Value>({ icon, ...sheetProps }: SelectRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;

  return (
    <>
      <NavigationRow
        leading={<Tile icon={icon} />}
        title={title}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet onClose={() => setIsOpen(false)} {...sheetProps} />}
    </>
  );
}
