import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl, selectOption } from '@test/actions';
import { buildSupplier, SUPPLIER_ID, TODAY } from '@test/factories';
import { renderApp } from '@test/renderApp';

const route = `/settings/supplier?id=${SUPPLIER_ID}`;
const supplierWithMissedDays = buildSupplier({ scheduleStartDate: '2027-01-21' });

async function addSupplier(name: string) {
  const app = await renderApp({ route: '/settings/supplier' });
  await fillField('Supplier’s name', name);
  await fillField('Rate per litre', '71.50');
  await pressButton('Save supplier');
  return app;
}

it.each(['A & B <Dairy>', 'द'.repeat(40), '🥛'.repeat(40)])(
  'adds a supplier named %s',
  async (name) => {
    const { api } = await addSupplier(` ${name} `);

    expect(api.getChanges('supplier')).toMatchObject([
      { data: { name, ratePerLitreMinor: 7150, scheduleStartDate: TODAY } },
    ]);
  },
);

it.each([
  ['  ', 'Enter the supplier’s name'],
  ['🥛'.repeat(41), 'Use at most 40 characters'],
])('refuses the name "%s"', async (name, message) => {
  await addSupplier(name);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

it('requires a delivery day', async () => {
  await renderApp({ route, suppliers: [buildSupplier({ deliveryWeekdays: [1] })] });

  await pressControl('checkbox', 'Monday');
  await pressButton('Save supplier');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day');
});

it('keeps the schedule start when only the quantity changes', async () => {
  const { api } = await renderApp({ route, suppliers: [supplierWithMissedDays] });

  await pressButton(/250 ml more/);
  await pressButton('Save supplier');
  await pressButton('Continue without filling in');

  expect(api.getChanges('supplier')).toMatchObject([
    { data: { defaultQtyMl: 1250, scheduleStartDate: '2027-01-21' } },
  ]);
});

it('restarts the schedule today when the sessions change', async () => {
  const { api } = await renderApp({ route, suppliers: [supplierWithMissedDays] });

  await selectOption('Both');
  await pressButton('Save supplier');
  await pressButton('Continue without filling in');

  expect(api.getChanges('supplier')).toMatchObject([
    { data: { sessions: 'both', scheduleStartDate: TODAY } },
  ]);
});

it('keeps the evening quantity when a morning is added', async () => {
  await renderApp({
    route,
    suppliers: [buildSupplier({ sessions: 'evening', defaultQtyMl: 2000 })],
  });

  await selectOption('Both');

  expect(screen.getByLabelText('Evening: Quantity in ml')).toHaveDisplayValue('2,000');
});

it('keeps the quantity when the only delivery moves to the evening', async () => {
  const { api } = await renderApp({ route, suppliers: [buildSupplier({ defaultQtyMl: 2000 })] });
  await selectOption('Evening');

  await pressButton('Save supplier');

  expect(api.getChanges('supplier')).toMatchObject([
    { data: { sessions: 'evening', defaultQtyMl: 2000, defaultEveningQtyMl: null } },
  ]);
});

it("keeps each session's quantity after trying every delivery option", async () => {
  const supplier = buildSupplier({ sessions: 'both', defaultEveningQtyMl: 750 });
  await renderApp({ route, suppliers: [supplier] });

  await selectOption('Morning');
  await selectOption('Evening');
  await selectOption('Both');

  expect(screen.getByLabelText('Morning: Quantity in ml')).toHaveDisplayValue('1,000');
  expect(screen.getByLabelText('Evening: Quantity in ml')).toHaveDisplayValue('750');
});

it("shows the morning's quantity for an evening that has none of its own", async () => {
  await renderApp({ route, suppliers: [buildSupplier({ sessions: 'both' })] });

  expect(screen.getByLabelText('Evening: Quantity in ml')).toHaveDisplayValue('1,000');
});

it('removes an archived supplier from Today', async () => {
  await renderApp({ route });

  await pressButton('Archive supplier');

  expect(screen.getByText('No active supplier')).toBeOnTheScreen();
});

it('fills missed days before archiving', async () => {
  const { api } = await renderApp({ route, suppliers: [supplierWithMissedDays] });

  await pressButton('Archive supplier');
  await pressButton('Add usual milk · ₹120.00');

  expect(api.getChanges('entry')).toHaveLength(2);
  expect(api.getChanges('supplier')).toMatchObject([{ data: { active: false } }]);
});

it('expects deliveries from today after a restore', async () => {
  const { api } = await renderApp({
    route: '/settings',
    suppliers: [{ ...supplierWithMissedDays, active: false }],
  });

  await pressButton('Archived');
  await pressButton('Green Valley Dairy');
  await pressButton('Restore supplier');

  expect(api.getChanges('supplier')).toMatchObject([
    { data: { active: true, scheduleStartDate: TODAY } },
  ]);
});
