import { installFakeApi, type FakeApi } from '@test/fakeApi';
import { advanceTime, renderDataHook } from '@test/sync/support/renderDataHook';

import { useAdsEnabled } from '../useRemoteConfig';

let api: FakeApi;

beforeEach(() => {
  jest.useFakeTimers();
  api = installFakeApi();
  api.setAdsEnabled(true);
});

it('enables ads when the flag is on', async () => {
  const { result } = await renderDataHook(useAdsEnabled);

  expect(result.current).toBe(true);
});

describe.each([
  ['off', () => api.setAdsEnabled(false)],
  ['slow', () => api.hangRoute('GET /config')],
  ['unreachable', () => api.goOffline()],
])('a flag that is %s', (_name, prepareApi) => {
  it('keeps ads off', async () => {
    prepareApi();

    const { result } = await renderDataHook(useAdsEnabled);

    expect(result.current).toBe(false);
  });

  it('turns ads off at the next refresh', async () => {
    const { result } = await renderDataHook(useAdsEnabled);

    prepareApi();
    await advanceTime(16 * 60_000);

    expect(result.current).toBe(false);
  });
});
