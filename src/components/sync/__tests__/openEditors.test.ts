import { screen } from '@testing-library/react-native';

import type { Household } from '@/domain/records';
import { fillField, pressButton } from '@test/actions';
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
