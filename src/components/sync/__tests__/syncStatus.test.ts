import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { buildEntry, buildPayment } from '@test/factories';
import { installOfflineApi, flushUpdates, renderApp } from '@test/renderApp';

describe('an entry saved offline', () => {
  async function saveOffline() {
    const app = await renderApp({ api: installOfflineApi() });
    await pressButton('Save');
    return app;
  }

  it('is listed as waiting behind the "Not synced" chip', async () => {
    await saveOffline();

    await pressButton('Not synced');

    expect(screen.getByText('Today · Morning')).toBeOnTheScreen();
  });

  it('clears the chip when the connection returns', async () => {
    const { api } = await saveOffline();

    act(() => api.goOnline());
    await flushUpdates();

    expect(screen.queryByText('Not synced')).not.toBeOnTheScreen();
  });

  it('can be discarded', async () => {
    await saveOffline();
    await pressButton('Not synced');

    await pressButton('Today · Morning');
    await pressButton('Discard');
    await pressButton('Discard change');

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });
});

describe('a refused payment', () => {
  function renderRefusedPayment() {
    return renderApp({
      route: '/sync-status',
      payments: [buildPayment({ syncState: 'failed' })],
      recordError: { code: 'validation_failed', fields: { date: 'future_date' } },
    });
  }

  it("shows the server's reason", async () => {
    await renderRefusedPayment();

    expect(screen.getByText('The date can’t be in the future')).toBeOnTheScreen();
  });

  it('opens in its editor', async () => {
    await renderRefusedPayment();

    await pressButton('Edit');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('500.00');
  });

  it('is sent again by "Try now"', async () => {
    const { api } = await renderRefusedPayment();

    await pressButton('Try now');

    expect(api.getChanges('payment')).toHaveLength(1);
  });
});

it('shows the offline notice', async () => {
  await renderApp({ api: installOfflineApi() });

  expect(screen.getByText('Offline. Everything saves on this phone.')).toBeOnTheScreen();
});

it('tells the user of an unreadable stored month', async () => {
  const { restartApp } = await renderApp({ entries: [buildEntry()] });
  const monthKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes('2027-01'));
  await AsyncStorage.multiSet(monthKeys.map((key) => [key, '{"truncated']));

  await restartApp();

  expect(screen.getByText(/Some records on this phone couldn’t be read/)).toBeOnTheScreen();
});
