import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { fillField, pressButton } from '@test/actions';
import { flushUpdates, renderApp } from '@test/renderApp';

async function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}

it('closes a sheet and leaves its editor open', async () => {
  await renderApp({ route: '/entry' });
  await pressButton('Delivery');

  await pressBackButton();

  expect(screen.getByRole('heading', { name: 'Add entry' })).toBeOnTheScreen();
});

it('asks before closing an editor with changes', async () => {
  await renderApp({ route: '/payment' });
  await fillField('Amount', '500');

  await pressBackButton();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('returns to the previous onboarding step', async () => {
  await renderApp({ settings: null, suppliers: [] });
  await fillField('Supplier’s name', 'Green Valley Dairy');
  await fillField('Rate per litre', '60');
  await pressButton('Continue');

  await pressBackButton();

  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});
