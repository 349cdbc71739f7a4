import { useEffect, useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { listPaymentSuggestions, type PaymentSuggestion } from '@/domain/paymentEditing';
import type { Household } from '@/domain/records';
import { findSupplier } from '@/domain/suppliers';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';

import type { PaymentForm } from './usePaymentForm';

/** Returns the supplier's suggestions, and keeps amount and period equal to the selected one. */
export function usePaymentSuggestions(
  { control, setValue }: PaymentForm,
  otherRecords: Household,
): PaymentSuggestion[] {
  const { formatMoneyInput } = useFormatter();
  const today = useToday();
  const [supplierId, suggestionDate] = useWatch({
    control,
    name: ['supplierId', 'suggestionDate'],
  });

  const suggestions = useMemo(() => {
    const supplier = findSupplier(otherRecords, supplierId);
    return supplier ? listPaymentSuggestions(otherRecords, supplier, today) : [];
  }, [otherRecords, supplierId, today]);
  const selected = suggestions.find(({ throughDate }) => throughDate === suggestionDate);

  useEffect(() => {
    if (selected) {
      const options = { shouldDirty: true, shouldValidate: true };
      setValue('amountMinor', formatMoneyInput(selected.amountMinor), options);
      setValue('period', selected.period, options);
    }
  }, [formatMoneyInput, selected, setValue]);

  return suggestions;
}
