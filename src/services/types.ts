import type { ComponentType } from 'react';

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface ScheduledNotification {
  id: string;
  /** Milliseconds since the Unix epoch. */
  triggerAtMs: number;
  title: string;
  body: string;
}

export interface Notifier {
  permissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  listScheduled(): Promise<ScheduledNotification[]>;
  /** Replaces the scheduled notification that has the same `id`. */
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: () => void): () => void;
}

export interface AdProvider {
  /** Null for a provider without a vendor. */
  Banner: ComponentType | null;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

/** The device-facing parts that an entry point hands to `registerApp`. */
export interface Services {
  apiUrl: string;
  tokenStore: TokenStore;
  notifier: Notifier;
  adProvider: AdProvider;
  /** Open while mounted. It calls either `onConfirm` or `onDismiss`. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  shareText(text: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Sets the appearance of the platform's own views, such as pickers and the keyboard. */
  setNativeColorScheme(colorScheme: 'light' | 'dark' | 'unspecified'): void;
}
