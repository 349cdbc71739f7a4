import { API_URL, TEST_EMAIL, TEST_PASSWORD } from '@test/fakeApi';

import { TestDevice } from './TestDevice';

export const CREDENTIALS = { email: TEST_EMAIL, password: TEST_PASSWORD };
export const OTHER_CREDENTIALS = { email: 'other@example.com', password: TEST_PASSWORD };

/** Returns a device that has signed in to the installed fake API and downloaded its records. */
export async function createSignedInDevice(): Promise<TestDevice> {
  const device = new TestDevice(API_URL);
  await device.signIn(CREDENTIALS);
  return device;
}
