import { screen } from '@testing-library/react-native';

import {
  doublePressButton,
  failNextStorageWrite,
  fillField,
  pressButton,
  pressUndo,
} from '@test/actions';
import {
  buildEntry,
  buildRateChange,
  buildSecondSupplier,
  buildSupplier,
  SECOND_SUPPLIER_ID,
  TODAY,
} from '@test/factories';
import { advanceTime, renderApp } from '@test/renderApp';

const twiceDailySupplier = buildSupplier({ sessions: 'both', defaultEveningQtyMl: 500 });

it('saves the usual delivery in one tap', async () => {
  const { api } = await renderApp();

  await pressButton('Save');

  expect(api.getChanges('entry')).toMatchObject([
    { data: { date: TODAY, session: 'morning', qtyMl: 1000, rateMinor: 6000 } },
  ]);
});

it('collapses a saved session to a row with Change', async () => {
  await renderApp();

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Change' })).toHaveTextContent(/Morning · 1 L/);
});

it('updates the amount with each step of 250 ml', async () => {
  await renderApp();

  await pressButton(/250 ml more/);
  await pressButton(/250 ml more/);

  expect(screen.getByText('₹90.00')).toBeOnTheScreen();
});

it('renders only the tapped card on a step', async () => {
  await renderApp({ suppliers: [buildSupplier(), buildSecondSupplier({ deliveryWeekdays: [6] })] });
  const getOtherProps = () =>
    ['Balance due', 'Corner Milk Shop', '₹54.00', 'This week'].map(
      (text) => screen.getByText(text).props,
    );
  const propsBefore = getOtherProps();

  await pressButton('Green Valley Dairy: 250 ml more');

  // A render gives an element a new props object.
  getOtherProps().forEach((props, index) => expect(props).toBe(propsBefore[index]));
});

it('prices a delivery at the rate in force today', async () => {
  const { api } = await renderApp({ rateChanges: [buildRateChange()] });

  await pressButton('Save');

  expect(api.getChanges('entry')).toMatchObject([{ data: { rateMinor: 6400 } }]);
});

it('stores no delivery as 0 ml and amount 0', async () => {
  const { api } = await renderApp();

  await pressButton('No delivery');

  expect(api.getChanges('entry')).toMatchObject([
    { data: { status: 'no_delivery', qtyMl: 0, amountMinor: 0 } },
  ]);
});

it('blocks a typed quantity that is not a multiple of 50 ml', async () => {
  await renderApp();

  await fillField(/Quantity in ml/, '30');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/multiple of 50 ml/);
});

it('reopens the form on Undo', async () => {
  await renderApp();
  await pressButton('Save');

  await pressUndo();

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

it.each(['Save', 'No delivery'])('reverts a double tap on "%s" with one Undo', async (name) => {
  await renderApp();
  await doublePressButton(name);

  await pressUndo();

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

it('hides the Undo toast after its timeout', async () => {
  await renderApp();
  await pressButton('Save');

  await advanceTime(8000);

  expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
});

it('opens the entry editor from Change', async () => {
  await renderApp({ entries: [buildEntry()] });

  await pressButton('Change');

  expect(screen.getByRole('heading', { name: 'Edit entry' })).toBeOnTheScreen();
});

it.each([
  ['07:00', 'morning', 1000],
  ['18:00', 'evening', 500],
])('at %s saves only the %s session of a twice-daily supplier', async (time, session, qtyMl) => {
  const { api } = await renderApp({ now: `${TODAY}T${time}`, suppliers: [twiceDailySupplier] });

  await pressButton('Save');

  expect(api.getChanges('entry')).toMatchObject([{ data: { session, qtyMl } }]);
});

it('opens the other session from its row', async () => {
  await renderApp({ suppliers: [twiceDailySupplier] });

  await pressButton('Usually 500 ml');

  expect(screen.getByLabelText(/Quantity in ml/)).toHaveDisplayValue('500');
});

it('keeps an edited quantity while the other session is open', async () => {
  await renderApp({ suppliers: [twiceDailySupplier] });
  await fillField(/Quantity in ml/, '1750');

  await pressButton('Usually 500 ml');
  await pressButton('Usually 1 L');

  expect(screen.getByLabelText(/Quantity in ml/)).toHaveDisplayValue('1750');
});

it('ignores a double tap that lands on Undo', async () => {
  await renderApp();

  await pressButton('Save');
  await pressButton('Undo');

  expect(screen.getByText('Morning · 1 L')).toBeOnTheScreen();
});

it('adds an entry for a supplier that is not due today', async () => {
  const { api } = await renderApp({ suppliers: [buildSupplier(), buildSecondSupplier()] });

  await pressButton('Not usually on Saturdays');
  await pressButton('Save entry');

  expect(api.getChanges('entry')).toMatchObject([
    { data: { supplierId: SECOND_SUPPLIER_ID, qtyMl: 750 } },
  ]);
});

it('reports a full disk', async () => {
  await renderApp();
  failNextStorageWrite();

  await pressButton('Save');

  expect(screen.getByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
});
