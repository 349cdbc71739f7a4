import { Linking, Share } from 'react-native';

import { deviceServices } from '../deviceServices';

jest.mock('expo-notifications', () => jest.requireActual('./expoNotificationsMock'));

it('opens the share sheet with the text as its message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await deviceServices.shareText('Milk for January');

  expect(share).toHaveBeenCalledWith({ message: 'Milk for January' });
});

it("opens the app's page in the system settings", async () => {
  await deviceServices.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
