import NetInfo from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';

import { API_URL, installFakeApi, type FakeApi } from '@test/fakeApi';
import { CREDENTIALS } from '@test/sync/support/fakeApiDevice';
import { TestDevice } from '@test/sync/support/TestDevice';

import { startSyncTriggers } from '../syncTriggers';

let api: FakeApi;
let device: TestDevice;
let stopTriggers: () => void;
/** When each pull after the sign-in started. */
let pullTimesSeconds: number[];

function setAppState(appState: AppStateStatus): void {
  AppState.currentState = appState;
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](appState);
}

function advanceSeconds(seconds: number): Promise<void> {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  AppState.currentState = 'active';
  api = installFakeApi();
  device = new TestDevice(API_URL);
  stopTriggers = startSyncTriggers(device.dataLayer);
  await device.signIn(CREDENTIALS);

  pullTimesSeconds = [];
  device.fetch = (request) => {
    if (request.url.includes('/sync')) {
      pullTimesSeconds.push(Date.now() / 1000);
    }
    return fetch(request);
  };
});

afterEach(() => stopTriggers());

it('syncs every minute in the foreground', async () => {
  await advanceSeconds(180);

  expect(pullTimesSeconds).toEqual([60, 120, 180]);
});

it('pauses in the background and syncs on return to the foreground', async () => {
  setAppState('background');
  await advanceSeconds(200);

  setAppState('active');
  await advanceSeconds(60);

  expect(pullTimesSeconds).toEqual([200, 260]);
});

it('syncs on reconnection', async () => {
  api.goOffline();
  await advanceSeconds(5);

  api.goOnline();
  await advanceSeconds(1);

  expect(pullTimesSeconds).toEqual([5]);
});

it("tests reachability against the API's health route", () => {
  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.example.com/health' }),
  );
});

it.each([
  ['sign-out', () => device.dataLayer.auth.signOut()],
  ['the triggers are stopped', () => stopTriggers()],
])('does not sync after %s', async (_name, stopSyncing) => {
  await stopSyncing();

  await advanceSeconds(180);

  expect(pullTimesSeconds).toEqual([]);
});

describe('while syncs fail', () => {
  let random: jest.SpyInstance<number>;

  beforeEach(() => {
    random = jest.spyOn(Math, 'random').mockReturnValue(0);
    api.failRoute('GET /sync', { code: 'internal_error' });
  });

  afterEach(() => random.mockRestore());

  it.each([
    [0, [60, 61, 63, 67, 75, 91, 121, 151, 181]],
    [0.5, [60, 61.5, 64.5, 70.5, 82.5, 106.5, 151.5, 196.5]],
  ])('doubles the delay up to a limit, with a jitter of %d', async (jitter, expected) => {
    random.mockReturnValue(jitter);

    await advanceSeconds(200);

    expect(pullTimesSeconds).toEqual(expected);
  });

  it('returns to one sync a minute after a success', async () => {
    await advanceSeconds(62);

    api.restoreRoute('GET /sync');
    await advanceSeconds(70);

    expect(pullTimesSeconds).toEqual([60, 61, 63, 123]);
  });
});
