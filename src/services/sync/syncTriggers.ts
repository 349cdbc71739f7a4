import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { DataLayer } from './dataLayer';

const SYNC_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 2000;

type Unsubscribe = () => void;

/** The jitter keeps devices from returning together after a server outage. */
function getSyncDelayMs(failureCount: number): number {
  if (failureCount === 0) {
    return SYNC_INTERVAL_MS;
  }
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), SYNC_INTERVAL_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}

function syncOnTimer({ sync, syncStatusStore }: DataLayer): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function syncUnlessInBackground(): void {
    if (AppState.currentState !== 'background') {
      void sync.requestSync();
    }
  }

  const unsubscribe = syncStatusStore.subscribe((status, previousStatus) => {
    if (status.isSyncing) {
      clearTimeout(timer);
    } else if (previousStatus.isSyncing) {
      failureCount = status.hasFailed ? failureCount + 1 : 0;
      timer = setTimeout(syncUnlessInBackground, getSyncDelayMs(failureCount));
    }
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

function syncOnSignIn({ sync, authSessionStore }: DataLayer): Unsubscribe {
  return authSessionStore.subscribe(() => void sync.requestSync());
}

function syncOnForeground({ sync }: DataLayer): Unsubscribe {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      void sync.requestSync();
    }
  });
  return () => subscription.remove();
}

function syncOnReconnection({ apiUrl, sync, syncStatusStore }: DataLayer): Unsubscribe {
  // By default NetInfo tests reachability against a Google server.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Both are null until NetInfo knows.
    const isOnline = isConnected !== false && isInternetReachable !== false;
    if (isOnline === syncStatusStore.getState().isOnline) {
      return;
    }
    syncStatusStore.setState({ isOnline });
    if (isOnline) {
      void sync.requestSync();
    }
  });
}

/** Starts every trigger except a save and the user's own request, which are mutations. */
export function startSyncTriggers(dataLayer: DataLayer): Unsubscribe {
  const triggers = [syncOnTimer, syncOnSignIn, syncOnForeground, syncOnReconnection];
  const subscriptions = triggers.map((startTrigger) => startTrigger(dataLayer));
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
