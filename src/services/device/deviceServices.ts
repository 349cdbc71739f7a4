import { openSettings } from 'expo-linking';
import { Appearance, Share } from 'react-native';

import type { Services } from '@/services/types';

import { createNotifier } from './notifier';
import { tokenStore } from './tokenStore';

async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

/** The services that the phone's operating system provides. */
export const deviceServices = {
  tokenStore,
  notifier: createNotifier(),
  shareText,
  openSystemSettings: openSettings,
  setNativeColorScheme: Appearance.setColorScheme,
} satisfies Partial<Services>;
