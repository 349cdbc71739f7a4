import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toLocalDate, type LocalDate } from '@/domain/dates';
import type { Session } from '@/domain/records';
import { getSessionAt } from '@/domain/schedule';

const MINUTE_MS = 60_000;

/** Calls `listener` at each full minute, and on return from the background, where timers pause. */
function subscribeToClock(listener: () => void): () => void {
  let timeout = scheduleTick();

  function scheduleTick(): ReturnType<typeof setTimeout> {
    const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
    return setTimeout(() => {
      timeout = scheduleTick();
      listener();
    }, delayMs);
  }

  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearTimeout(timeout);
    subscription.remove();
  };
}

export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToClock, () => toLocalDate(new Date()));
}

/** Returns the session that fits the time of day. */
export function useCurrentSession(): Session {
  return useSyncExternalStore(subscribeToClock, () => getSessionAt(new Date()));
}
