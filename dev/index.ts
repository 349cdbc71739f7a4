import '@expo/metro-runtime';
import { Platform } from 'react-native';

import { DateTimePicker } from '@/components/device/DateTimePicker';
import { registerApp } from '@/registerApp';
import { deviceServices } from '@/services/device/deviceServices';

import { getDevApiUrl } from './apiUrl';
import { browserServices } from './browser/browserServices';
import { PlaceholderBanner } from './PlaceholderBanner';

const platformServices =
  Platform.OS === 'web' ? browserServices : { ...deviceServices, DateTimePicker };

registerApp({
  ...platformServices,
  adProvider: { Banner: PlaceholderBanner },
  apiUrl: getDevApiUrl(),
});
