interface ParseApiUrlOptions {
  isHttpAllowed: boolean;
}

/** Validates the configured API address and returns it without a trailing slash. */
export function parseApiUrl(
  value: string | undefined,
  { isHttpAllowed }: ParseApiUrlOptions,
): string {
  if (!value) {
    throw new Error('EXPO_PUBLIC_API_URL is not set. See .env.example.');
  }
  const prefixes = isHttpAllowed ? ['https://', 'http://'] : ['https://'];
  if (!prefixes.some((prefix) => value.startsWith(prefix))) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must start with ${prefixes.join(' or ')}, got "${value}".`,
    );
  }
  return value.replace(/\/$/, '');
}
