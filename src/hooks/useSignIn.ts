import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/stores/confirmationStore';

import {
  useAuthenticate,
  useRetainedRecords,
  useStartAuthSession,
  type Credentials,
} from './useAuth';

/** Signs in, after a confirmation if that removes another account's unsynced records. */
export function useSignIn(): UseMutationResult<void, Error, Credentials> {
  const { t } = useTranslation();
  const authenticate = useAuthenticate();
  const startAuthSession = useStartAuthSession();
  const retained = useRetainedRecords();

  async function confirmAccountSwitch(userId: string): Promise<boolean> {
    if (!retained || retained.userId === userId) {
      return true;
    }
    return requestConfirmation({
      title: t('auth.switchTitle'),
      message: t('auth.switchMessage', { count: retained.unsyncedCount, email: retained.email }),
      confirmLabel: t('auth.switchConfirm'),
      isDestructive: true,
    });
  }

  return useMutation({
    mutationFn: async (credentials) => {
      const authSession = await authenticate.mutateAsync(credentials);
      if (await confirmAccountSwitch(authSession.user.id)) {
        await startAuthSession.mutateAsync(authSession);
      }
    },
  });
}
