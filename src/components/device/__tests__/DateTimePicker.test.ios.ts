import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { createFakeServices } from '@test/fakeServices';
import { renderApp } from '@test/renderApp';

import { DateTimePicker } from '../DateTimePicker';

it.each([
  ['Done', 'Sun, 10 Jan'],
  ['Close', 'Today'],
])('after a selection and "%s" the date is %s', async (buttonName, expected) => {
  await renderApp({ route: '/entry', services: { ...createFakeServices(), DateTimePicker } });
  await pressButton('Date');

  fireEvent(
    screen.UNSAFE_getByType(NativeDateTimePicker),
    'valueChange',
    {},
    new Date('2027-01-10T12:00'),
  );
  await pressButton(buttonName);

  expect(screen.getByRole('button', { name: 'Date' })).toHaveTextContent(expected, {
    exact: false,
  });
});
