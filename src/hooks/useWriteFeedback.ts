import { useTranslation } from 'react-i18next';

import { playSuccessHaptic } from '@/services/device/haptics';
import { showToast } from '@/stores/toastStore';

import { useUndo, type UndoToken } from './useUndo';

type ReportWrite = (write: Promise<UndoToken | void>, successMessage?: string) => Promise<boolean>;

/**
 * Returns a function that awaits a storage write, shows its outcome in a toast, with Undo if the
 * write resolves to a token, and resolves to whether the write succeeded.
 */
export function useWriteFeedback(): ReportWrite {
  const { t } = useTranslation();
  const undo = useUndo();

  const reportWrite: ReportWrite = async (write, successMessage) => {
    try {
      const undoToken = await write;
      playSuccessHaptic();
      if (successMessage && undoToken) {
        const onPress = () => reportWrite(undo.mutateAsync(undoToken));
        showToast({ message: successMessage, action: { label: t('common.undo'), onPress } });
      } else if (successMessage) {
        showToast({ message: successMessage });
      }
      return true;
    } catch {
      showToast({ message: t('common.writeFailed') });
      return false;
    }
  };

  return reportWrite;
}
