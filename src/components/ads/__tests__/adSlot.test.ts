import { screen } from '@testing-library/react-native';

import { installFakeApi, type FakeApi } from '@test/fakeApi';
import { AD_TEXT } from '@test/fakeServices';
import { renderApp } from '@test/renderApp';

function createApiWithAds() {
  const api = installFakeApi();
  api.setAdsEnabled(true);
  return api;
}

it.each(['/', '/summary'])('shows the banner on %s', async (route) => {
  await renderApp({ route, api: createApiWithAds() });

  expect(screen.getByText(AD_TEXT)).toBeOnTheScreen();
});

it.each(['/entry', '/payment', '/calendar'])('shows no banner on %s', async (route) => {
  await renderApp({ route, api: createApiWithAds() });

  expect(screen.queryByText(AD_TEXT)).not.toBeOnTheScreen();
});

it.each([
  ['off', (api: FakeApi) => api.setAdsEnabled(false)],
  ['slow', (api: FakeApi) => api.hangRoute('GET /config')],
  ['unreachable', (api: FakeApi) => api.goOffline()],
])('shows no banner when the flag is %s', async (_state, configureApi) => {
  const api = createApiWithAds();
  configureApi(api);

  await renderApp({ api });

  expect(screen.queryByText(AD_TEXT)).not.toBeOnTheScreen();
});
