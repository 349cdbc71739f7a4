import { DEFAULT_CURRENCY } from './currency';
import type { Settings } from './records';

export const DEFAULT_SETTINGS: Settings = {
  currency: DEFAULT_CURRENCY,
  reminder: { enabled: false, morningTime: '08:00', eveningEnabled: false, eveningTime: '20:00' },
};
