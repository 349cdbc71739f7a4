import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '@test/actions';
import { installFakeApi } from '@test/fakeApi';
import { createFakeServices } from '@test/fakeServices';
import { renderApp } from '@test/renderApp';

it('shows a skeleton while the records load', async () => {
  const services = createFakeServices();
  jest.spyOn(services.tokenStore, 'getToken').mockReturnValue(new Promise(() => {}));

  await renderApp({ services });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('answers a link to the records with Sign-in while signed out', async () => {
  await renderApp({ route: '/payments', isSignedIn: false });

  expect(screen.getByText('Sign in or create an account')).toBeOnTheScreen();
});

it.each([
  ['/unknown', 'Today'],
  ['/payment?id=unknown', 'Payments'],
  ['/balance-history?supplierId=unknown', 'Payments'],
  ['/month-entries?month=never', 'Calendar'],
  ['/entry?date=never', 'Add entry'],
])('answers the broken link %s with %s', async (route, title) => {
  await renderApp({ route });

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

describe('after a render error on Today', () => {
  async function renderFailingBanner() {
    // React logs each error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const services = createFakeServices();
    const banner = jest.spyOn(services.adProvider, 'Banner').mockImplementation(() => {
      throw new Error('Banner failed to render');
    });
    const api = installFakeApi();
    api.setAdsEnabled(true);
    await renderApp({ services, api });
    consoleError.mockRestore();
    return banner;
  }

  it('recovers on retry', async () => {
    const banner = await renderFailingBanner();
    banner.mockRestore();

    await pressButton('Try again');

    expect(screen.getByText('Green Valley Dairy')).toBeOnTheScreen();
  });

  it('keeps the other tabs usable', async () => {
    await renderFailingBanner();

    await openTab('Payments');

    expect(screen.getByText('No payments yet')).toBeOnTheScreen();
  });
});
