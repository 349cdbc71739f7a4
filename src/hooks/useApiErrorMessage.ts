import { useTranslation } from 'react-i18next';

import { ApiError } from '@/services/api/ApiError';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

/** Returns the cause of a failed sign-in or account request, in the user's language. */
export function useApiErrorMessage(error: Error | null): string | undefined {
  const { t } = useTranslation();

  function describeRateLimit(waitSeconds: number): string {
    if (waitSeconds < SECONDS_PER_MINUTE) {
      return t('errors.waitSeconds', { count: waitSeconds });
    }
    if (waitSeconds < SECONDS_PER_HOUR) {
      return t('errors.waitMinutes', { count: Math.ceil(waitSeconds / SECONDS_PER_MINUTE) });
    }
    return t('errors.waitHours', { count: Math.ceil(waitSeconds / SECONDS_PER_HOUR) });
  }

  if (!error) {
    return undefined;
  }
  if (!(error instanceof ApiError)) {
    return t('common.writeFailed');
  }
  switch (error.code) {
    case 'invalid_code':
    case 'invalid_credentials':
    case 'mail_unavailable':
    case 'network_error':
      return t(`errors.${error.code}`);
    case 'rate_limited':
      return describeRateLimit(error.retryAfterSeconds ?? SECONDS_PER_MINUTE);
    default:
      return error.fields.email ? t('auth.invalidEmail') : t('errors.server');
  }
}
