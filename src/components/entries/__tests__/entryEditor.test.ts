import { screen } from '@testing-library/react-native';

import {
  failNextStorageWrite,
  fillField,
  pickDate,
  pressButton,
  pressUndo,
  pressControl,
  selectOption,
} from '@test/actions';
import { buildEntry, buildRateChange, buildSecondSupplier, buildSupplier } from '@test/factories';
import { renderApp } from '@test/renderApp';

const date = '2027-01-14';
const route = `/entry?date=${date}`;

it('saves a new entry with the usual values from a calendar day', async () => {
  await renderApp({ route: '/calendar' });

  await pressButton(/Thursday, 14 January/);
  await pressButton('Save entry');

  expect(screen.getByLabelText('Thursday, 14 January, Logged, 1 L · ₹60.00')).toBeOnTheScreen();
});

it('shows the calculation of a preset', async () => {
  await renderApp({ route });

  await selectOption('2 L');

  expect(screen.getByText('2 L × ₹60.00 = ₹120.00')).toBeOnTheScreen();
});

it("takes the session's usual quantity for a new entry", async () => {
  await renderApp({
    route,
    suppliers: [buildSupplier({ sessions: 'both', defaultEveningQtyMl: 500 })],
  });

  await pressButton('Delivery');
  await selectOption('Evening');

  expect(screen.getByLabelText('Quantity in ml')).toHaveDisplayValue('500');
});

it('keeps a typed quantity when the session changes', async () => {
  await renderApp({ route });
  await fillField('Quantity in ml', '750');

  await pressButton('Delivery');
  await selectOption('Evening');

  expect(screen.getByLabelText('Quantity in ml')).toHaveDisplayValue('750');
});

it.each([
  ['Quantity in ml', '30', 'The quantity must be a multiple of 50 ml'],
  ['Quantity in ml', '0', 'A delivery must be more than 0 ml'],
  ['Quantity in ml', '25000', 'The quantity can be at most 20,000 ml'],
  ['Quantity in ml', '1.5', 'The quantity is in ml. Did you mean 1,500 ml?'],
  ['Note', 'a'.repeat(201), 'Use at most 200 characters'],
])('keeps an invalid %s beside its message (%#)', async (label, text, message) => {
  await renderApp({ route });

  await fillField(label, text);
  await pressButton('Save entry');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

it('applies the suggested quantity', async () => {
  await renderApp({ route });
  await fillField('Quantity in ml', '1.5');
  await pressButton('Save entry');

  await pressButton('Use 1,500 ml');

  expect(screen.getByLabelText('Quantity in ml')).toHaveDisplayValue('1,500');
});

it('refuses a future date', async () => {
  await renderApp({ route });

  await pressButton('Date');
  await pickDate('2027-01-24');
  await pressButton('Save entry');

  expect(screen.getByText('The date can’t be in the future')).toBeOnTheScreen();
});

it('saves no delivery despite an invalid hidden quantity', async () => {
  const { api } = await renderApp({ route });
  await fillField('Quantity in ml', '30');

  await pressControl('switch', 'No delivery');
  await pressButton('Save entry');

  expect(api.getChanges('entry')).toMatchObject([{ data: { status: 'no_delivery', qtyMl: 0 } }]);
});

it.each([
  ['70', 7000],
  ['0', 0],
])('saves a different rate of %s', async (text, rateMinor) => {
  const { api } = await renderApp({ route });

  await pressControl('switch', 'Different rate');
  await fillField('Rate per litre', text);
  await pressButton('Save entry');

  expect(api.getChanges('entry')).toMatchObject([{ data: { rateMinor, isRateOverridden: true } }]);
});

it("starts a different rate from the chosen supplier's rate", async () => {
  await renderApp({ route, suppliers: [buildSupplier(), buildSecondSupplier()] });
  await pressButton('Supplier');
  await selectOption('Corner Milk Shop');

  await pressControl('switch', 'Different rate');

  expect(screen.getByLabelText('Rate per litre')).toHaveDisplayValue('72.00');
});

it('keeps a saved different rate when its switch is turned off and on', async () => {
  const entry = buildEntry({ date, rateMinor: 7000, isRateOverridden: true });
  await renderApp({ route, entries: [entry] });

  await pressControl('switch', 'Different rate');
  await pressControl('switch', 'Different rate');

  expect(screen.getByLabelText('Rate per litre')).toHaveDisplayValue('70.00');
});

it('keeps a typed different rate when its switch is turned off and on', async () => {
  await renderApp({ route });
  await pressControl('switch', 'Different rate');
  await fillField('Rate per litre', '70');

  await pressControl('switch', 'Different rate');
  await pressControl('switch', 'Different rate');

  expect(screen.getByLabelText('Rate per litre')).toHaveDisplayValue('70');
});

it('keeps the stored rate of an edited entry', async () => {
  const rateChanges = [buildRateChange({ effectiveFrom: '2027-01-01' })];
  const { api } = await renderApp({ route, rateChanges, entries: [buildEntry({ date })] });

  await selectOption('2 L');
  await pressButton('Save entry');

  expect(api.getChanges('entry')).toMatchObject([{ data: { qtyMl: 2000, rateMinor: 6000 } }]);
});

it("switches between the day's entries", async () => {
  await renderApp({
    route,
    entries: [buildEntry({ date }), buildEntry({ date, session: 'evening', qtyMl: 500 })],
  });

  await selectOption('Evening · 0.5 L');

  expect(screen.getByLabelText('Quantity in ml')).toHaveDisplayValue('500');
});

it('deletes an entry', async () => {
  const { api } = await renderApp({ route, entries: [buildEntry({ date })] });

  await pressButton('Delete entry');

  expect(api.getChanges('entry')).toMatchObject([{ data: null }]);
});

it('restores a deleted entry on Undo', async () => {
  const { api } = await renderApp({ route, entries: [buildEntry({ date, note: 'Guests' })] });
  await pressButton('Delete entry');

  await pressUndo();

  expect(api.getChanges('entry')).toMatchObject([{ data: { note: 'Guests' } }]);
});

it('keeps the form when the disk is full', async () => {
  await renderApp({ route });
  await fillField('Note', 'Guests');
  failNextStorageWrite();

  await pressButton('Save entry');

  expect(screen.getByText(/Couldn’t save on this phone/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Guests');
});

describe('closing with changes', () => {
  beforeEach(async () => {
    await renderApp({ route });
    await fillField('Note', 'Guests');
    await pressButton('Close');
  });

  it('keeps the form on "Keep editing"', async () => {
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Guests');
  });

  it('closes on "Discard"', async () => {
    await pressButton('Discard');

    expect(screen.queryByLabelText('Note')).not.toBeOnTheScreen();
  });
});
