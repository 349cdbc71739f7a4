import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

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
        AccessibilityInfo.announceForAccessibility(toast.message);
        timeout = setTimeout(hideToast, TOAST_DURATION_MS);
      }
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, []);
}
