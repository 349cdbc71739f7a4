import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/stores/confirmationStore';

import { useSignOut } from './useAuth';
import { useUnsyncedCount } from './useSync';
import { useWriteFeedback } from './useWriteFeedback';

/** Returns a function that signs out after a confirmation that says what will be lost. */
export function useConfirmedSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const count = useUnsyncedCount();
  const signOut = useSignOut();
  const reportWrite = useWriteFeedback();

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('account.signOutTitle'),
      message: count > 0 ? t('account.signOutUnsynced', { count }) : t('account.signOutMessage'),
      confirmLabel: count > 0 ? t('account.signOutAnyway') : t('account.signOut'),
      isDestructive: count > 0,
    });
    if (isConfirmed) {
      await reportWrite(signOut.mutateAsync());
    }
  };
}
