import { screen } from '@testing-library/react-native';

import { listDates } from '@/domain/dates';
import { fillField, pressButton, selectOption } from '@test/actions';
import {
  buildPayment,
  buildSecondSupplier,
  buildSupplier,
  SECOND_SUPPLIER_ID,
  TODAY,
} from '@test/factories';
import { installOfflineApi, renderApp } from '@test/renderApp';
import { buildThreeMonthHousehold } from '@test/threeMonthHousehold';

const route = '/payments';
const history = {
  suppliers: [buildSupplier(), buildSecondSupplier()],
  payments: [
    buildPayment({
      date: '2026-12-03',
      amountMinor: 270_000,
      method: 'wallet',
      note: 'Paid by Asha',
    }),
    buildPayment({ date: '2027-01-10', amountMinor: 50_000 }),
    buildPayment({ date: '2026-12-31', amountMinor: 69_719, supplierId: SECOND_SUPPLIER_ID }),
  ],
};

function listPaymentSubtitles() {
  return screen.queryAllByText(/ · (Cash|UPI\/wallet)$/).map((subtitle) => subtitle.props.children);
}

describe('the balances', () => {
  it.each([
    ['2026-10-31', '₹2,886.00 due', '₹302.81 advance'],
    ['2026-11-30', '₹2,208.00 due', '₹233.49 due'],
    ['2026-12-31', '₹120.00 due', '₹30.68 due'],
  ])('on %s are %s and %s', async (date, firstBalance, secondBalance) => {
    await renderApp({ route, now: `${date}T21:00`, ...buildThreeMonthHousehold(date) });

    expect(screen.getByLabelText(`Green Valley Dairy: ${firstBalance}`)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Corner Milk Shop: ${secondBalance}`)).toBeOnTheScreen();
  });

  it('include an archived supplier that is not settled', async () => {
    await renderApp({
      route,
      suppliers: [buildSupplier({ active: false, initialBalanceMinor: 100 })],
    });

    expect(screen.getByText('Green Valley Dairy (archived)')).toBeOnTheScreen();
  });

  it('omit an archived supplier that is settled', async () => {
    await renderApp({ route, suppliers: [buildSupplier({ active: false })] });

    expect(screen.queryByText(/Green Valley Dairy/)).not.toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('starts with "No payments yet"', async () => {
    await renderApp({ route });

    expect(screen.getByText('No payments yet')).toBeOnTheScreen();
  });

  it('is ordered newest first', async () => {
    await renderApp({ route, ...history });

    expect(listPaymentSubtitles()).toEqual([
      '10 Jan · Cash',
      '31 Dec · Cash',
      '3 Dec · UPI/wallet',
    ]);
  });

  it('totals each month', async () => {
    await renderApp({ route, ...history });

    expect(screen.getByText('₹3,397.19 paid')).toBeOnTheScreen();
  });

  it("shows a payment's note, sync state and period", async () => {
    const payment = buildPayment({
      periodFrom: '2027-01-01',
      periodTo: '2027-01-07',
      note: 'At the gate',
      syncState: 'pending',
    });

    await renderApp({ route, payments: [payment], api: installOfflineApi() });

    expect(screen.getByRole('button', { name: '23 Jan · Cash' })).toHaveTextContent(
      /At the gate.*Not synced.*₹500\.00.*for 1–7 Jan/,
    );
  });

  it('marks payments of the same supplier, date and amount', async () => {
    await renderApp({
      route,
      payments: [buildPayment(), buildPayment(), buildPayment({ amountMinor: 100 })],
    });

    expect(screen.getAllByText('Same amount twice this day')).toHaveLength(2);
  });

  it('mounts only about a screen of rows for ten years of payments', async () => {
    const payments = listDates({ from: '2017-01-24', to: TODAY }).map((date) =>
      buildPayment({ date }),
    );

    await renderApp({ route, payments });

    expect(screen.getAllByText(/ · Cash$/).length).toBeLessThan(30);
  });
});

describe('filtering', () => {
  beforeEach(async () => {
    await renderApp({ route, ...history });
    await pressButton('Filter');
  });

  it.each([
    ['Corner Milk Shop', '31 Dec · Cash'],
    ['UPI/wallet', '3 Dec · UPI/wallet'],
  ])('by %s leaves its payment', async (option, expected) => {
    await selectOption(option);
    await pressButton('Show payments');

    expect(listPaymentSubtitles()).toEqual([expected]);
  });

  it('by date range leaves the payments in it', async () => {
    await pressButton('Paid on');
    await selectOption('This month');
    await pressButton('Done');
    await pressButton('Show payments');

    expect(listPaymentSubtitles()).toEqual(['10 Jan · Cash']);
  });

  it("shows the result's count and total", async () => {
    await selectOption('Cash');
    await pressButton('Show payments');

    expect(screen.getByText('2 payments')).toBeOnTheScreen();
    expect(screen.getByText('₹1,197.19')).toBeOnTheScreen();
  });
});

describe('searching', () => {
  beforeEach(async () => {
    await renderApp({ route, ...history });
    await pressButton('Search payments');
  });

  it.each([
    ['asha', '3 Dec · UPI/wallet'],
    ['₹2,700', '3 Dec · UPI/wallet'],
    ['697', '31 Dec · Cash'],
  ])('for "%s" finds its payment', async (query, expected) => {
    await fillField('Search by note or amount', query);

    expect(listPaymentSubtitles()).toEqual([expected]);
  });

  it('has its own state for no matches', async () => {
    await fillField('Search by note or amount', 'cheque');

    expect(screen.getByText('No payments match')).toBeOnTheScreen();
  });
});
