import { screen } from '@testing-library/react-native';

import { doublePressButton, pressButton, pressControl, pressUndo } from '@test/actions';
import { buildSupplier } from '@test/factories';
import { renderApp } from '@test/renderApp';

const suppliers = [buildSupplier({ scheduleStartDate: '2027-01-16' })];

it.each(['/', '/calendar'])('shows the notice on %s', async (route) => {
  await renderApp({ route, suppliers });

  expect(screen.getByText('7 days are not fully logged')).toBeOnTheScreen();
});

it('shows no notice while only today is unlogged', async () => {
  await renderApp();

  expect(screen.queryByText('Fill in')).not.toBeOnTheScreen();
});

it('fills a missed week from Today in two taps', async () => {
  const { api } = await renderApp({ suppliers });

  await pressButton('Fill in');
  await pressButton('Add usual milk · ₹420.00');

  expect(api.getChanges('entry').map(({ data }) => data?.qtyMl)).toEqual(Array(7).fill(1000));
});

it('marks a missed week as no delivery', async () => {
  const { api } = await renderApp({ suppliers });

  await pressButton('Fill in');
  await pressButton('Mark as no delivery');

  expect(api.getChanges('entry').map(({ data }) => data?.status)).toEqual(
    Array(7).fill('no_delivery'),
  );
});

it('leaves out a deselected day', async () => {
  await renderApp({ suppliers });
  await pressButton('Fill in');

  await pressControl('checkbox', 'Tue, 19 Jan');
  await pressButton('Add usual milk · ₹360.00');

  expect(screen.getByLabelText('Tuesday, 19 January, Not logged')).toBeOnTheScreen();
});

it('reverts the whole fill with one Undo', async () => {
  await renderApp({ suppliers });
  await pressButton('Fill in');
  await pressButton(/Add usual milk/);

  await pressUndo();

  expect(screen.getByText('7 days are not fully logged')).toBeOnTheScreen();
});

it('reverts a double-tapped fill with one Undo', async () => {
  await renderApp({ suppliers });
  await pressButton('Fill in');
  await doublePressButton(/Add usual milk/);

  await pressUndo();

  expect(screen.getByText('7 days are not fully logged')).toBeOnTheScreen();
});
