import { router } from 'expo-router';

import { useApiErrorMessage } from '@/hooks/useApiErrorMessage';
import { useRequestCode } from '@/hooks/useAuth';
import { hasErrorCode } from '@/services/api/ApiError';

/** `signUp` and `resetPassword` also set a password. */
export type CodePurpose = 'signIn' | 'signUp' | 'resetPassword';

interface CodeRequest {
  isPending: boolean;
  errorMessage: string | undefined;
  /** Mails a code and opens the screen that takes it. */
  sendCode: (email: string, purpose: CodePurpose) => void;
  reset: () => void;
}

export const RESEND_DELAY_SECONDS = 60;

/** True if `error` means that a code was mailed within the last minute, so it is still valid. */
function isCodeAlreadySent(error: Error | null): boolean {
  return (
    hasErrorCode(error, 'rate_limited') &&
    (error.retryAfterSeconds ?? Infinity) <= RESEND_DELAY_SECONDS
  );
}

export function useCodeRequest(): CodeRequest {
  const { mutate, error, isPending, reset } = useRequestCode();
  const errorMessage = useApiErrorMessage(isCodeAlreadySent(error) ? null : error);

  function sendCode(email: string, purpose: CodePurpose): void {
    mutate(email, {
      onSettled: (_result, requestError) => {
        if (!requestError || isCodeAlreadySent(requestError)) {
          router.navigate({ pathname: '/code', params: { email, purpose } });
        }
      },
    });
  }

  return { isPending, errorMessage, sendCode, reset };
}
