import { screen } from '@testing-library/react-native';

import {
  doublePressButton,
  fillField,
  pickDate,
  pickDateRange,
  pressButton,
  pressUndo,
  selectOption,
} from '@test/actions';
import {
  buildDailyEntries,
  buildPayment,
  buildSecondSupplier,
  buildSupplier,
  SECOND_SUPPLIER_ID,
  TODAY,
} from '@test/factories';
import { renderApp } from '@test/renderApp';

const route = '/payment';
/** Total 900.00. */
const entries = buildDailyEntries('2027-01-09', TODAY);

it('settles up from Today in two taps', async () => {
  const { api } = await renderApp({ entries });

  await pressButton('Settle up');
  await pressButton('Save payment');

  expect(api.getChanges('payment')).toMatchObject([
    { data: { amountMinor: 90_000, date: TODAY, periodFrom: '2027-01-09', periodTo: TODAY } },
  ]);
});

it('settles up with the supplier that has most due', async () => {
  const suppliers = [buildSupplier(), buildSecondSupplier({ initialBalanceMinor: 120_000 })];
  await renderApp({ suppliers, entries });

  await pressButton('Settle up');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,200.00');
});

it('fills amount and period from a chip', async () => {
  await renderApp({ route, entries });

  await selectOption('Up to 17 Jan');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('540.00');
  expect(screen.getByText('9–17 Jan')).toBeOnTheScreen();
});

it('drops a suggested period when another amount is typed', async () => {
  const { api } = await renderApp({ entries });
  await pressButton('Settle up');

  await fillField('Amount', '500');
  await pressButton('Save payment');

  expect(api.getChanges('payment')).toMatchObject([{ data: { periodFrom: null, periodTo: null } }]);
});

it("follows the chosen supplier's full balance", async () => {
  await renderApp({
    suppliers: [buildSupplier(), buildSecondSupplier({ initialBalanceMinor: 6000 })],
    entries,
  });
  await pressButton('Settle up');

  await pressButton('Supplier');
  await selectOption('Corner Milk Shop');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('60.00');
});

it('adds missed days that are filled in to the full balance', async () => {
  await renderApp({ suppliers: [buildSupplier({ scheduleStartDate: '2027-01-07' })], entries });
  await pressButton('Settle up');

  await pressButton('Fill in');
  await pressButton(/Add usual milk/);

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,020.00');
});

it("keeps a saved payment's period when its amount is corrected", async () => {
  const payment = buildPayment({ amountMinor: 90_000, periodFrom: '2027-01-09', periodTo: TODAY });
  await renderApp({ route: `/payment?id=${payment.id}`, entries, payments: [payment] });

  await fillField('Amount', '950');

  expect(screen.getByText('9–23 Jan')).toBeOnTheScreen();
});

it('leaves the edited payment out of the full balance', async () => {
  const payment = buildPayment();
  await renderApp({ route: `/payment?id=${payment.id}`, entries, payments: [payment] });

  await selectOption('Full balance');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('900.00');
});

it.each([
  ['500', '₹400.00 will be due after this'],
  ['900', 'Nothing will be due after this'],
  ['1,000', '₹100.00 will be paid ahead after this'],
])('says for %s: "%s"', async (amount, expected) => {
  await renderApp({ route, entries });

  await fillField('Amount', amount);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it("follows the chosen supplier's last method", async () => {
  const payments = [
    buildPayment({ supplierId: SECOND_SUPPLIER_ID, date: '2027-01-10', method: 'bank' }),
    buildPayment({ supplierId: SECOND_SUPPLIER_ID, date: '2027-01-01', method: 'wallet' }),
  ];
  await renderApp({ route, suppliers: [buildSupplier(), buildSecondSupplier()], payments });

  await pressButton('Supplier');
  await selectOption('Corner Milk Shop');

  expect(screen.getByRole('radio', { name: 'Bank' })).toBeChecked();
});

it.each([
  ['', 'Enter an amount'],
  ['0', 'The amount must be more than zero'],
  ['1,00,000.01', 'The amount can be at most ₹1,00,000.00'],
  ['62.505', 'Use at most 2 decimal places'],
  ['-5', 'Enter the amount without a minus sign'],
  ['abc', 'Enter a number, such as 62.50'],
])('refuses the amount "%s"', async (amount, message) => {
  await renderApp({ route });

  await fillField('Amount', amount);
  await pressButton('Save payment');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

it('refuses a future date', async () => {
  await renderApp({ route });

  await pressButton('Paid on');
  await pickDate('2027-01-24');
  await pressButton('Save payment');

  expect(screen.getByText('The date can’t be in the future')).toBeOnTheScreen();
});

it('refuses a reversed period', async () => {
  await renderApp({ route });

  await pressButton('Period covered');
  await pickDateRange('2027-01-10', '2027-01-05');

  expect(screen.getByRole('alert')).toHaveTextContent('The start date can’t be after the end date');
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

it('saves one payment on a double tap', async () => {
  const { api } = await renderApp({ route });
  await fillField('Amount', '500');

  await doublePressButton('Save payment');

  expect(api.getChanges('payment')).toHaveLength(1);
});

it.each([
  ['Cancel', 0],
  ['Save anyway', 1],
])('after "%s" saves a duplicate %i times', async (answer, expectedCount) => {
  const { api } = await renderApp({ route, payments: [buildPayment({ amountMinor: 50_000 })] });
  await fillField('Amount', '500');
  await pressButton('Save payment');

  await pressButton(answer);

  expect(api.getChanges('payment')).toHaveLength(expectedCount);
});

describe('a saved payment', () => {
  const payment = buildPayment({
    date: '2027-01-10',
    periodFrom: '2027-01-01',
    periodTo: '2027-01-07',
    note: 'Private',
  });
  const options = { route: `/payment?id=${payment.id}`, entries, payments: [payment] };

  it('can be deleted', async () => {
    const { api } = await renderApp(options);

    await pressButton('Delete payment');

    expect(api.getChanges('payment')).toMatchObject([{ id: payment.id, data: null }]);
  });

  it('returns on Undo', async () => {
    const { api } = await renderApp(options);
    await pressButton('Delete payment');

    await pressUndo();

    expect(api.getChanges('payment')).toMatchObject([
      { id: payment.id, data: { note: 'Private' } },
    ]);
  });

  it('returns on Undo after a double tap on Delete', async () => {
    const { api } = await renderApp(options);
    await doublePressButton('Delete payment');

    await pressUndo();

    expect(api.getChanges('payment')).toMatchObject([{ data: { note: 'Private' } }]);
  });

  it('keeps a period with one bound when its note is edited', async () => {
    const { api } = await renderApp({ ...options, payments: [{ ...payment, periodTo: null }] });
    await fillField('Note', 'At the gate');

    await pressButton('Save payment');

    expect(api.getChanges('payment')).toMatchObject([
      { data: { periodFrom: '2027-01-01', periodTo: null } },
    ]);
  });

  it('loses both bounds when its period is cleared', async () => {
    const { api } = await renderApp(options);
    await pressButton('Period covered');
    await pressButton('Clear');

    await pressButton('Save payment');

    expect(api.getChanges('payment')).toMatchObject([
      { data: { periodFrom: null, periodTo: null } },
    ]);
  });

  it('is shared as a receipt with the balance and without the note', async () => {
    const { services } = await renderApp(options);

    await pressButton('Share receipt');

    expect(services.shareText).toHaveBeenCalledWith(
      [
        'Paid ₹500.00 to Green Valley Dairy',
        '10 Jan 2027 · Cash',
        'For 1–7 Jan',
        'Balance on 23 Jan 2027: ₹400.00 due',
      ].join('\n'),
    );
  });
});
