import { DateTimePicker } from '@/components/device/DateTimePicker';
import { registerApp } from '@/registerApp';
import { parseApiUrl } from '@/services/device/apiUrl';
import { deviceServices } from '@/services/device/deviceServices';

registerApp({
  ...deviceServices,
  DateTimePicker,
  adProvider: { Banner: null },
  apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isHttpAllowed: __DEV__ }),
});
