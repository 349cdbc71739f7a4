import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import type { DateTimePickerProps, Services } from '@/services/types';

import { API_URL } from './fakeApi';
import { createFakeNotifier } from './fakeNotifier';
import { createFakeTokenStore } from './fakeTokenStore';

export const AD_TEXT = 'Test banner';
export const PICKER_TEST_ID = 'date-time-picker';

/** `fireEvent` finds `onConfirm` among this component's props. */
function FakeDateTimePicker({ title }: DateTimePickerProps): ReactNode {
  return <View testID={PICKER_TEST_ID} aria-label={title} />;
}

function FakeBanner() {
  return <Text>{AD_TEXT}</Text>;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices() {
  return {
    apiUrl: API_URL,
    tokenStore: createFakeTokenStore(),
    notifier: createFakeNotifier(),
    adProvider: { Banner: FakeBanner },
    DateTimePicker: FakeDateTimePicker,
    shareText: jest.fn<Promise<void>, [string]>().mockResolvedValue(),
    openSystemSettings: jest.fn<Promise<void>, []>().mockResolvedValue(),
    setNativeColorScheme: jest.fn(),
  } satisfies Services;
}
