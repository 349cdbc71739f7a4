import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { DataProvider } from '@/contexts/DataContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import type { Household } from '@/domain/records';
import type { Services, TokenStore } from '@/services/types';
import { buildHousehold } from '@test/factories';
import { API_URL } from '@test/fakeApi';
import { createFakeTokenStore } from '@test/fakeTokenStore';
import { seedSignedInDevice } from '@test/seedDevice';

export function createDataWrapper(tokenStore: TokenStore) {
  // The data layer reads no other service.
  const services = { apiUrl: API_URL, tokenStore } as Services;
  return function DataWrapper({ children }: PropsWithChildren) {
    return (
      <ServicesContext value={services}>
        <DataProvider>{children}</DataProvider>
      </ServicesContext>
    );
  };
}

/** Advances Jest's fake timers. The default is enough for pending work and too short for a retry. */
export async function advanceTime(durationMs = 50): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, then the sync and the renders that it causes. */
export async function runAction<Result>(action: () => Result): Promise<Awaited<Result>> {
  const result = await act(async () => action());
  await advanceTime();
  return result;
}

/** Renders a hook after startup and the first sync. A null `household` is a signed-out device. */
export async function renderDataHook<Result>(
  useResult: () => Result,
  household: Household | null = buildHousehold(),
) {
  const tokenStore = createFakeTokenStore();
  if (household) {
    await seedSignedInDevice({ household, tokenStore });
  }
  const view = renderHook(useResult, { wrapper: createDataWrapper(tokenStore) });
  await advanceTime();
  return view;
}
