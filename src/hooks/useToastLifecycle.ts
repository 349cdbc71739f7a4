import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { announceMessage } from '@/services/device/screenReader';
import { hideToast, useToastStore } from '@/stores/toastStore';

const TOAST_DURATION_MS = 8000;

/** Announces each toast, uncovers it from the keyboard, and hides it after a timeout. */
export function useToastLifecycle(): void {
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = useToastStore.subscribe(({ toast }) => {
      clearTimeout(timeout);
      if (toast) {
        Keyboard.dismiss();
        announceMessage(toast.message);
        timeout = setTimeout(hideToast, TOAST_DURATION_MS);
      }
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, []);
}
