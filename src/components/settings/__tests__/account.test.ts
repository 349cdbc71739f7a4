import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '@test/actions';
import { buildEntry } from '@test/factories';
import { installOfflineApi, renderApp, returnToForeground } from '@test/renderApp';

const SIGN_IN_TITLE = 'Sign in or create an account';

describe('signing out', () => {
  const route = '/settings';

  async function confirmSignOut() {
    await pressButton('Sign out');
    await pressButton('Sign out');
  }

  it('works offline', async () => {
    await renderApp({ route, api: installOfflineApi() });

    await confirmSignOut();

    expect(screen.getByText(SIGN_IN_TITLE)).toBeOnTheScreen();
  });

  it('leaves no record in storage', async () => {
    await renderApp({ route, entries: [buildEntry({ note: 'Guests' })] });

    await confirmSignOut();

    const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedItems)).not.toMatch(/Green Valley|Guests|home@example/);
  });

  it('warns of unsynced changes', async () => {
    await renderApp({
      route,
      api: installOfflineApi(),
      entries: [buildEntry({ syncState: 'pending' })],
    });

    await pressButton('Sign out');

    expect(screen.getByText(/1 change has not synced yet/)).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  const route = '/settings/delete-account';

  async function confirmDeletion() {
    await fillField('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete my account and data');
  }

  it('requires typing DELETE', async () => {
    await renderApp({ route });

    await fillField('Type DELETE to confirm', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete my account and data' })).toBeDisabled();
  });

  it('shows progress', async () => {
    const { api } = await renderApp({ route });
    api.hangRoute('DELETE /account');

    await confirmDeletion();

    expect(screen.getByRole('button', { name: 'Deleting…' })).toBeBusy();
  });

  it('shows the cause of a failure', async () => {
    await renderApp({ route, api: installOfflineApi() });

    await confirmDeletion();

    expect(screen.getByRole('alert')).toHaveTextContent(/No connection/);
  });

  it('signs out after a successful retry', async () => {
    const { api } = await renderApp({ route });
    api.failRoute('DELETE /account', { code: 'database_unavailable' });
    await confirmDeletion();
    api.restoreRoute('DELETE /account');

    await pressButton('Try again');

    expect(screen.getByText(SIGN_IN_TITLE)).toBeOnTheScreen();
  });

  it('signs another phone out at its next request', async () => {
    const { api } = await renderApp();

    api.failRoute('GET /sync', { code: 'account_deleted' });
    await returnToForeground();

    expect(screen.getByText(SIGN_IN_TITLE)).toBeOnTheScreen();
  });
});
