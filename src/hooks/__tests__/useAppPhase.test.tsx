import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { Component, type PropsWithChildren } from 'react';
import { Text } from 'react-native';

import { buildHousehold, buildSettings } from '@test/factories';
import { installFakeApi, type FakeApi } from '@test/fakeApi';
import { createFakeTokenStore } from '@test/fakeTokenStore';
import { buildAuthSession } from '@test/sync/support/fixtures';
import {
  advanceTime,
  createDataWrapper,
  renderDataHook,
  runAction,
} from '@test/sync/support/renderDataHook';

import { useAppPhase, type AppPhase } from '../useAppPhase';
import { useStartAuthSession } from '../useAuth';
import { useSaveSettings } from '../useSettings';

let api: FakeApi;
let renderedPhases: Set<AppPhase>;

function useRecordedPhase() {
  renderedPhases.add(useAppPhase());
  return { startAuthSession: useStartAuthSession(), saveSettings: useSaveSettings() };
}

async function renderAndSignIn(): Promise<void> {
  const { result } = await renderDataHook(useRecordedPhase, null);
  const releasePull = api.hangRoute('GET /sync');
  await runAction(() => result.current.startAuthSession.mutate(buildAuthSession()));
  await runAction(releasePull);
}

beforeEach(() => {
  jest.useFakeTimers();
  api = installFakeApi();
  renderedPhases = new Set();
});

it('starts a signed-in device offline without passing through another phase', async () => {
  api.goOffline();

  await renderDataHook(useRecordedPhase);

  expect([...renderedPhases]).toEqual(['starting', 'ready']);
});

it('never shows onboarding to a returning user', async () => {
  api.seedRecords(buildHousehold());

  await renderAndSignIn();

  expect([...renderedPhases]).toEqual(['starting', 'signedOut', 'downloading', 'ready']);
});

it('shows onboarding to a new user after the first pull', async () => {
  await renderAndSignIn();

  expect([...renderedPhases]).toEqual(['starting', 'signedOut', 'downloading', 'onboarding']);
});

it('ends onboarding when the settings are saved', async () => {
  const { result } = await renderDataHook(useRecordedPhase, buildHousehold({ settings: null }));

  await runAction(() => result.current.saveSettings.mutate(buildSettings()));

  expect([...renderedPhases]).toEqual(['starting', 'onboarding', 'ready']);
});

describe('a storage read that fails at startup', () => {
  class ErrorBoundary extends Component<PropsWithChildren, { error?: Error }> {
    state: { error?: Error } = {};

    static getDerivedStateFromError(error: Error) {
      return { error };
    }

    render() {
      return this.state.error ? <Text>{this.state.error.message}</Text> : this.props.children;
    }
  }

  function PhaseText() {
    return <Text>{useAppPhase()}</Text>;
  }

  function Route() {
    return (
      <ErrorBoundary>
        <PhaseText />
      </ErrorBoundary>
    );
  }

  beforeEach(async () => {
    // React logs every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(new Error('disk I/O error'));
    render(<Route />, { wrapper: createDataWrapper(createFakeTokenStore()) });
    await advanceTime();
  });

  it('reaches the error boundary', () => {
    expect(screen.getByText('disk I/O error')).toBeOnTheScreen();
  });

  it('is retried on a remount', async () => {
    await runAction(() => screen.rerender(<Route key="retry" />));

    expect(screen.getByText('signedOut')).toBeOnTheScreen();
  });
});
