import { useTranslation } from 'react-i18next';

import { playSuccessHaptic } from '@/services/device/haptics';
import { showToast, type Toast } from '@/stores/toastStore';

import { useUndo, type UndoToken } from './useUndo';

type Write = Promise<UndoToken | UndoToken[] | void>;

/**
 * Returns a function that awaits a storage write, shows its outcome in a toast, with Undo if the
 * write resolves to tokens, and resolves to whether the write succeeded.
 */
export function useWriteFeedback(): (write: Write, successMessage?: string) => Promise<boolean> {
  const { t } = useTranslation();
  const undo = useUndo();

  async function undoWrites(tokens: UndoToken[]): Promise<void> {
    await Promise.all(tokens.map((token) => undo.mutateAsync(token)));
  }

  function buildUndoAction(tokens: UndoToken[]): Toast['action'] {
    const onPress = () => reportWrite(undoWrites(tokens), t('common.undone'));
    return tokens.length > 0 ? { label: t('common.undo'), onPress } : undefined;
  }

  async function reportWrite(write: Write, successMessage?: string): Promise<boolean> {
    try {
      const tokens = [(await write) ?? []].flat();
      playSuccessHaptic();
      if (successMessage) {
        showToast({ message: successMessage, action: buildUndoAction(tokens) });
      }
      return true;
    } catch {
      showToast({ message: t('common.writeFailed') });
      return false;
    }
  }

  return reportWrite;
}
