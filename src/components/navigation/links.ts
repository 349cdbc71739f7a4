import { router, type Href } from 'expo-router';

import type { EntryQuery } from '@/domain/entryEditing';
import { hideToast } from '@/stores/toastStore';

function openEditor(href: Href): void {
  // An earlier Undo would change records under the form.
  hideToast();
  // `push` would open a second editor on a double tap.
  router.navigate(href);
}

/** Opens the first saved entry that matches, or a new one with the usual values. */
export function openEntryEditor({ date, supplierId, session }: EntryQuery): void {
  openEditor({ pathname: '/entry', params: { date, supplierId, session } });
}

/** Opens the saved payment `id`, or a new one. */
export function openPaymentEditor(params: { id?: string; supplierId?: string }): void {
  openEditor({ pathname: '/payment', params });
}

/** Opens a new payment of the supplier's full balance. */
export function openSettlement(supplierId: string): void {
  openEditor({ pathname: '/payment', params: { supplierId, prefill: 'fullBalance' } });
}

/** Opens the saved supplier `id`, or a new one. */
export function openSupplierEditor(id?: string): void {
  openEditor({ pathname: '/settings/supplier', params: { id } });
}
