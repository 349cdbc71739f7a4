import { screen } from '@testing-library/react-native';

import type { Household } from '@/domain/records';
import { fillField, pickDateRange, pressButton, pressControl } from '@test/actions';
import { buildEntry, buildPayment, buildSupplier, SUPPLIER_ID } from '@test/factories';
import { API_URL, type FakeApi } from '@test/fakeApi';
import { renderApp, returnToForeground } from '@test/renderApp';

const payment = buildPayment();

async function pullRecords(api: FakeApi, records: Partial<Household>) {
  api.seedRecords(records);
  await returnToForeground();
}

it("keeps another phone's quantity when only the entry's note is edited", async () => {
  const { api } = await renderApp({ route: '/entry', entries: [buildEntry()] });
  await fillField('Note', 'Guests');

  await pullRecords(api, { entries: [buildEntry({ qtyMl: 2000 })] });
  await pressButton('Save entry');

  expect(api.getChanges('entry')).toMatchObject([{ data: { qtyMl: 2000, note: 'Guests' } }]);
});

it("keeps another phone's amount when only the payment's note is edited", async () => {
  const { api } = await renderApp({ route: `/payment?id=${payment.id}`, payments: [payment] });
  await fillField('Note', 'At the gate');

  await pullRecords(api, { payments: [{ ...payment, amountMinor: 70_000 }] });
  await pressButton('Save payment');

  expect(api.getChanges('payment')).toMatchObject([
    { data: { amountMinor: 70_000, note: 'At the gate' } },
  ]);
});

it("keeps another phone's initial balance when only the supplier's name is edited", async () => {
  const { api } = await renderApp({ route: `/settings/supplier?id=${SUPPLIER_ID}` });
  await fillField('Supplier’s name', 'Ramu');

  await pullRecords(api, { suppliers: [buildSupplier({ initialBalanceMinor: 124_000 })] });
  await pressButton('Save supplier');

  expect(api.getChanges('supplier')).toMatchObject([
    { data: { initialBalanceMinor: 124_000, name: 'Ramu' } },
  ]);
});

it("keeps an edited period whole when another phone changes the payment's period", async () => {
  const saved = { ...payment, periodFrom: '2027-01-01', periodTo: '2027-01-07' };
  const { api } = await renderApp({ route: `/payment?id=${payment.id}`, payments: [saved] });
  await pressButton('Period covered');
  await pickDateRange('2027-01-01', '2027-01-03');
  await pressButton('Done');

  await pullRecords(api, { payments: [{ ...saved, periodFrom: '2027-01-05' }] });
  await pressButton('Save payment');

  expect(api.getChanges('payment')).toMatchObject([
    { data: { periodFrom: '2027-01-01', periodTo: '2027-01-03' } },
  ]);
});

it("keeps edited weekdays whole when another phone changes the supplier's weekdays", async () => {
  const { api } = await renderApp({ route: `/settings/supplier?id=${SUPPLIER_ID}` });
  await pressControl('checkbox', 'Sunday');

  await pullRecords(api, { suppliers: [buildSupplier({ deliveryWeekdays: [3, 7] })] });
  await pressButton('Save supplier');

  expect(api.getChanges('supplier')).toMatchObject([
    { data: { deliveryWeekdays: [1, 2, 3, 4, 5, 6] } },
  ]);
});

it("keeps another phone's initial balance that arrives while the rate sheet is open", async () => {
  const { api } = await renderApp({ route: `/settings/supplier?id=${SUPPLIER_ID}` });
  await fillField('Supplier’s name', 'Ramu');
  await fillField('Rate per litre', '64');
  await pressButton('Save supplier');

  await pullRecords(api, { suppliers: [buildSupplier({ initialBalanceMinor: 124_000 })] });
  await pressButton('Change rate');

  expect(api.getChanges('supplier')).toMatchObject([
    { data: { initialBalanceMinor: 124_000, name: 'Ramu' } },
  ]);
});

describe("a field's error after a sync", () => {
  beforeEach(async () => {
    const { api } = await renderApp({ route: '/entry', entries: [buildEntry()] });
    await fillField('Quantity in ml', '30');
    await pressButton('Save entry');
    await pullRecords(api, { entries: [buildEntry({ note: 'Guests' })] });
  });

  it('is still shown', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/multiple of 50 ml/);
  });

  it('clears when the field is corrected', async () => {
    await fillField('Quantity in ml', '300');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

it('still asks before discarding edits after a sync', async () => {
  const { api } = await renderApp({ route: '/entry', entries: [buildEntry()] });
  await fillField('Note', 'Guests');
  await pullRecords(api, { entries: [buildEntry({ qtyMl: 2000 })] });

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('says that another phone deleted the open payment', async () => {
  await renderApp({ route: `/payment?id=${payment.id}`, payments: [payment] });
  const url = `${API_URL}/payments/${payment.id}?updatedAt=${new Date().toISOString()}`;

  await fetch(new Request(url, { method: 'DELETE' }));
  await returnToForeground();

  expect(screen.getByText(/This was deleted on another phone/)).toBeOnTheScreen();
});
