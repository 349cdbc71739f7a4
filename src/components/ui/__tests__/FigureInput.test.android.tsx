import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { FigureInput } from '../FigureInput';

it('selects its text on focus without selectTextOnFocus', () => {
  const setSelection = jest.fn();
  Object.assign(TextInput.prototype, { setSelection });
  render(<FigureInput label="Quantity" value="1,000" />);

  fireEvent(screen.getByLabelText('Quantity'), 'focus');

  expect(setSelection).toHaveBeenCalledWith(0, 5);
  expect(screen.getByLabelText('Quantity')).toHaveProp('selectTextOnFocus', false);
});
