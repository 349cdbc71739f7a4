import { parseApiUrl } from '@/services/device/apiUrl';

const DEV_SERVER_PORT = 8000;

/** Defaults to the host that serves the bundle, which a phone on the same network can reach. */
export function getDevApiUrl(): string {
  // On a phone, @expo/metro-runtime sets `window.location` to Metro's address.
  const defaultUrl = `http://${window.location.hostname}:${DEV_SERVER_PORT}`;
  return parseApiUrl(process.env.EXPO_PUBLIC_API_URL ?? defaultUrl, { isHttpAllowed: true });
}
