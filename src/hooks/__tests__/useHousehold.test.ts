import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';

import { buildEntry, buildHousehold, buildSettings } from '@test/factories';
import { installFakeApi, type FakeApi } from '@test/fakeApi';
import { advanceTime, renderDataHook, runAction } from '@test/sync/support/renderDataHook';

import { useSaveEntry } from '../useEntries';
import { useCurrency, useHousehold } from '../useHousehold';

let api: FakeApi;

function useHouseholdWithSave() {
  return { household: useHousehold(), saveEntry: useSaveEntry() };
}

beforeEach(() => {
  jest.useFakeTimers();
  api = installFakeApi();
});

describe('useHousehold', () => {
  it('holds a saved entry in the first render after the mutation resolves', async () => {
    api.goOffline();
    const { result, rerender } = await renderDataHook(useHouseholdWithSave);

    await act(() => result.current.saveEntry.mutateAsync({ entry: buildEntry() }));
    rerender(undefined);

    expect(result.current.household.entries).toMatchObject([buildEntry({ syncState: 'pending' })]);
  });

  it('shows a saved entry as synced once it is uploaded', async () => {
    const { result } = await renderDataHook(useHouseholdWithSave);

    await runAction(() => result.current.saveEntry.mutate({ entry: buildEntry() }));

    expect(api.getChanges('entry')).toHaveLength(1);
    expect(result.current.household.entries).toMatchObject([{ syncState: 'synced' }]);
  });

  it('omits an entry whose save failed on a full disk', async () => {
    const { result } = await renderDataHook(useHouseholdWithSave);
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk is full'));

    await runAction(() => result.current.saveEntry.mutate({ entry: buildEntry() }));

    expect(result.current.saveEntry.error).toEqual(new Error('disk is full'));
    expect(result.current.household.entries).toEqual([]);
  });

  it('does not render for a sync without changes', async () => {
    const useCountedHousehold = jest.fn(useHousehold);
    await renderDataHook(useCountedHousehold);
    useCountedHousehold.mockClear();

    await advanceTime(60_000);

    expect(api.getRequests('GET /sync')).toHaveLength(2);
    expect(useCountedHousehold).not.toHaveBeenCalled();
  });

  it('hides the records that a 401 left on the device', async () => {
    api.failRoute('GET /sync', { code: 'unauthorized' });
    const household = buildHousehold({ entries: [buildEntry({ syncState: 'pending' })] });

    const { result } = await renderDataHook(useHousehold, household);

    expect(result.current).toEqual(buildHousehold({ settings: null, suppliers: [] }));
  });
});

describe('useCurrency', () => {
  it.each([
    [null, 'INR'],
    [buildSettings({ currency: 'PKR' }), 'PKR'],
  ])('reads the settings %j as %s', async (settings, expected) => {
    const { result } = await renderDataHook(useCurrency, buildHousehold({ settings }));

    expect(result.current).toBe(expected);
  });

  it('does not render when other records change', async () => {
    const useCountedCurrency = jest.fn(useCurrency);
    await renderDataHook(useCountedCurrency);
    useCountedCurrency.mockClear();

    api.seedRecords({ settings: buildSettings(), entries: [buildEntry()] });
    await advanceTime(60_000);

    expect(useCountedCurrency).not.toHaveBeenCalled();
  });
});
