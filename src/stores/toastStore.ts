import { create } from 'zustand';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: (Toast & { shownAtMs: number }) | null;
}

export const useToastStore = create<ToastState>(() => ({ toast: null }));

/** Replaces the visible toast. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast: { ...toast, shownAtMs: Date.now() } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
