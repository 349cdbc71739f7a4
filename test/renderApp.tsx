import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { useLocales, type Locale } from 'expo-localization';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, Dimensions, type AppStateStatus } from 'react-native';

import { ServicesContext } from '@/contexts/ServicesContext';
import type { Household } from '@/domain/records';
import type { RecordError } from '@/repositories/types';
import { useConfirmationStore } from '@/stores/confirmationStore';
import { useOnboardingStore } from '@/stores/onboardingStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { useToastStore } from '@/stores/toastStore';

import { buildHousehold, TODAY } from './factories';
import { installFakeApi, type FakeApi } from './fakeApi';
import { createFakeServices, type FakeServices } from './fakeServices';
import { seedSignedInDevice } from './seedDevice';

/** Long enough for storage, queries and navigation to finish, and shorter than any app timer. */
const FLUSH_DURATION_MS = 50;

type DeviceLocale = Pick<Locale, 'languageCode' | 'regionCode' | 'currencyCode'>;

/** The `Household` fields are the records on the device. The default is one supplier. */
export interface RenderOptions extends Partial<Household> {
  route?: string;
  /** Local time, as `YYYY-MM-DDTHH:mm`. */
  now?: string;
  isSignedIn?: boolean;
  locale?: Partial<DeviceLocale>;
  /** The error of the records whose `syncState` is `failed`. */
  recordError?: RecordError;
  api?: FakeApi;
  services?: FakeServices;
}

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs what an event started, then what the resulting render started. */
export async function flushUpdates(): Promise<void> {
  await advanceTime(FLUSH_DURATION_MS);
  await advanceTime(FLUSH_DURATION_MS);
}

export async function returnToForeground(): Promise<void> {
  act(() => appStateListeners.forEach((listener) => listener('active')));
  await flushUpdates();
}

export function installOfflineApi(): FakeApi {
  const api = installFakeApi();
  api.goOffline();
  return api;
}

function installFakeDevice(locale: Partial<DeviceLocale>): void {
  const deviceLocale = { languageCode: 'en', regionCode: 'IN', currencyCode: 'INR', ...locale };
  jest.mocked(useLocales).mockReturnValue([deviceLocale as Locale]);
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}

/** Gives each store the state of a new process, and leaves what it persisted as it was. */
async function resetStores(): Promise<void> {
  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  useConfirmationStore.setState(useConfirmationStore.getInitialState(), true);
  useOnboardingStore.setState(useOnboardingStore.getInitialState(), true);
  usePreferencesStore.setState(usePreferencesStore.getInitialState(), true);
  useToastStore.setState(useToastStore.getInitialState(), true);
  await AsyncStorage.multiSet(storedItems.map(([key, value]) => [key, value ?? '']));
}

async function launchApp(services: FakeServices, route: string): Promise<void> {
  await resetStores();
  renderRouter('./src/app', {
    initialUrl: route,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await flushUpdates();
  await flushUpdates();
}

/** Launches the whole app, with a fake network, clock and device. */
export async function renderApp({
  route = '/',
  now = `${TODAY}T07:12`,
  isSignedIn = true,
  locale = {},
  recordError,
  api = installFakeApi(),
  services = createFakeServices(),
  ...records
}: RenderOptions = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  installFakeDevice(locale);
  if (isSignedIn) {
    const household = buildHousehold(records);
    await seedSignedInDevice({ household, tokenStore: services.tokenStore, error: recordError });
  }
  await launchApp(services, route);

  async function restartApp(): Promise<void> {
    screen.unmount();
    await launchApp(services, '/');
  }

  return { api, services, restartApp };
}
