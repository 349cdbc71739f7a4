import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/stores/confirmationStore';

interface DiscardGuard {
  /** Resolves to true if there are no unsaved changes or the user discards them. */
  confirmDiscard: () => Promise<boolean>;
  /** Closes the screen after a save or a deletion. */
  closeWithoutPrompt: () => void;
}

/** Asks before a button, a gesture or Android's back button closes a form while `isDirty`. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isClosing = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    if (!isDirty || isClosing.current) {
      return true;
    }
    return requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
  }

  usePreventRemove(isDirty, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });

  function closeWithoutPrompt(): void {
    // A double tap on Save must not also close the screen underneath.
    if (!isClosing.current) {
      isClosing.current = true;
      navigation.goBack();
    }
  }

  return { confirmDiscard, closeWithoutPrompt };
}
