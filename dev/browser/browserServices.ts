import type { ColorSchemeName } from 'react-native';

import type { Notifier, Services, TokenStore } from '@/services/types';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { readDeviceState, updateDeviceState } from './deviceState';

const tokenStore: TokenStore = {
  getToken: async () => readDeviceState().token,
  setToken: async (token) => updateDeviceState({ token }),
  removeToken: async () => updateDeviceState({ token: null }),
};

function listNotificationsExcept(excludedId: string) {
  return readDeviceState().scheduledNotifications.filter(({ id }) => id !== excludedId);
}

/** Records the schedule and displays nothing, so there is no tap to report. */
const notifier: Notifier = {
  permissionStatus: async () => readDeviceState().permission,
  async requestPermission() {
    const { permission, permissionResponse } = readDeviceState();
    if (permission !== 'undetermined') {
      return permission;
    }
    updateDeviceState({ permission: permissionResponse });
    return permissionResponse;
  },
  listScheduled: async () => readDeviceState().scheduledNotifications,
  async schedule(notification) {
    const otherNotifications = listNotificationsExcept(notification.id);
    updateDeviceState({ scheduledNotifications: [...otherNotifications, notification] });
  },
  async cancel(id) {
    updateDeviceState({ scheduledNotifications: listNotificationsExcept(id) });
  },
  subscribeToTaps: () => () => {},
};

async function shareText(text: string): Promise<void> {
  console.info(`shareText:\n${text}`);
  updateDeviceState({ sharedTexts: [...readDeviceState().sharedTexts, text] });
}

async function openSystemSettings(): Promise<void> {
  console.info('openSystemSettings');
  updateDeviceState({ systemSettingsOpenCount: readDeviceState().systemSettingsOpenCount + 1 });
}

function setNativeColorScheme(colorScheme: ColorSchemeName): void {
  document.body.style.colorScheme = colorScheme === 'unspecified' ? 'light dark' : colorScheme;
}

/** Stand-ins for the native modules that a browser lacks. */
export const browserServices = {
  tokenStore,
  notifier,
  shareText,
  openSystemSettings,
  setNativeColorScheme,
  DateTimePicker: BrowserDateTimePicker,
} satisfies Partial<Services>;
