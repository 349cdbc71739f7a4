import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { PaymentEditor, type PaymentDraft } from '@/components/payments/PaymentEditor';
import type { LocalDate } from '@/domain/dates';
import { getLastMethod, listPaymentSuggestions } from '@/domain/paymentEditing';
import type { Household } from '@/domain/records';
import { findDefaultSupplier } from '@/domain/suppliers';
import { useHousehold } from '@/hooks/useHousehold';
import { useToday } from '@/hooks/useToday';
import { createId } from '@/services/device/ids';

type PaymentParams = { id?: string; supplierId?: string; prefill?: 'fullBalance' };

function createDraft(
  household: Household,
  params: PaymentParams,
  today: LocalDate,
): PaymentDraft | undefined {
  if (params.id) {
    const payment = household.payments.find(({ id }) => id === params.id);
    return payment && { id: payment.id, isNew: false, payment, suggestionDate: null };
  }

  const supplier = findDefaultSupplier(household, params.supplierId);
  if (!supplier) {
    return undefined;
  }
  const [fullBalance] = params.prefill ? listPaymentSuggestions(household, supplier, today) : [];
  const payment = {
    supplierId: supplier.id,
    date: today,
    amountMinor: fullBalance?.amountMinor ?? 0,
    method: getLastMethod(household, supplier.id),
    periodFrom: fullBalance?.period?.from ?? null,
    periodTo: fullBalance?.period?.to ?? null,
    note: '',
    createdAt: new Date().toISOString(),
  };
  return { id: createId(), isNew: true, payment, suggestionDate: fullBalance?.throughDate ?? null };
}

export default function PaymentEditorScreen() {
  const params = useLocalSearchParams<PaymentParams>();
  const household = useHousehold();
  const today = useToday();
  // The id is created once, when the editor opens, so that a double tap saves one payment.
  const [draft] = useState(() => createDraft(household, params, today));

  return draft ? <PaymentEditor {...draft} /> : <Redirect href="/payments" />;
}
