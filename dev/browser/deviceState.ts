import type { PermissionStatus, ScheduledNotification } from '@/services/types';

/** What a phone's operating system would hold. End-to-end tests read and set it. */
export interface DeviceState {
  token: string | null;
  permission: PermissionStatus;
  /** The user's choice in the permission prompt. */
  permissionResponse: Exclude<PermissionStatus, 'undetermined'>;
  scheduledNotifications: ScheduledNotification[];
  sharedTexts: string[];
  systemSettingsOpenCount: number;
}

/** The `localStorage` key of a JSON `Partial<DeviceState>`. */
export const DEVICE_STATE_KEY = 'dev:deviceState';

const INITIAL_DEVICE_STATE: DeviceState = {
  token: null,
  permission: 'undetermined',
  permissionResponse: 'granted',
  scheduledNotifications: [],
  sharedTexts: [],
  systemSettingsOpenCount: 0,
};

export function parseDeviceState(json: string | null): DeviceState {
  return { ...INITIAL_DEVICE_STATE, ...JSON.parse(json ?? '{}') };
}

export function readDeviceState(): DeviceState {
  return parseDeviceState(localStorage.getItem(DEVICE_STATE_KEY));
}

export function updateDeviceState(changes: Partial<DeviceState>): void {
  localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify({ ...readDeviceState(), ...changes }));
}
