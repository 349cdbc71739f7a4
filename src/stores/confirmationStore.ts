import { create } from 'zustand';

export interface Confirmation {
  title: string;
  /** States the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  request: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({ request: null }));

export function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().request?.resolve(isConfirmed);
  useConfirmationStore.setState({ request: null });
}

/** Opens a dialog on the focused screen and resolves with the answer. It cancels an open one. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) => {
    useConfirmationStore.setState({ request: { ...confirmation, resolve } });
  });
}
