import { router } from 'expo-router';

import type { EntryQuery } from '@/domain/entryEditing';

// These use `navigate`, because `push` would open a second editor on a double tap.

/** Opens the first saved entry that matches, or a new one with the usual values. */
export function openEntryEditor({ date, supplierId, session }: EntryQuery): void {
  router.navigate({ pathname: '/entry', params: { date, supplierId, session } });
}

/** Opens the saved payment `id`, or a new one. */
export function openPaymentEditor(params: { id?: string; supplierId?: string }): void {
  router.navigate({ pathname: '/payment', params });
}

/** Opens a new payment of the supplier's full balance. */
export function openSettlement(supplierId: string): void {
  router.navigate({ pathname: '/payment', params: { supplierId, prefill: 'fullBalance' } });
}

/** Opens the saved supplier `id`, or a new one. */
export function openSupplierEditor(id?: string): void {
  router.navigate({ pathname: '/settings/supplier', params: { id } });
}
