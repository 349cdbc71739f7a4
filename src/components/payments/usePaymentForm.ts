import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { SYNC_RESET_OPTIONS } from '@/constants/forms';
import type { DateRange, LocalDate } from '@/domain/dates';
import { getPaymentPeriod, MAX_PAYMENT_MINOR, PAYMENT_METHODS } from '@/domain/payments';
import type { PaymentData } from '@/domain/records';
import { MAX_NOTE_LENGTH } from '@/domain/text';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatter } from '@/hooks/useFormatter';

interface PaymentFields<Amount> extends Pick<
  PaymentData,
  'supplierId' | 'date' | 'method' | 'note'
> {
  amountMinor: Amount;
  period: DateRange | null;
  /** The `throughDate` of the suggestion that amount and period follow. */
  suggestionDate: LocalDate | null;
}

export type PaymentFormOutput = PaymentFields<number>;
export type PaymentForm = UseFormReturn<PaymentFields<string>, unknown, PaymentFormOutput>;

/** Unedited fields follow `payment`, so that a save keeps what a sync brought meanwhile. */
export function usePaymentForm(
  payment: PaymentData,
  suggestionDate: LocalDate | null,
): PaymentForm {
  const { formatMoneyInput } = useFormatter();
  const schemas = useFieldSchemas();

  const schema = z.object({
    supplierId: z.string(),
    date: schemas.nonFutureDateSchema,
    amountMinor: schemas.createMoneySchema({ maxMinor: MAX_PAYMENT_MINOR }),
    method: z.enum(PAYMENT_METHODS),
    period: z.object({ from: z.string(), to: z.string() }).nullable(),
    suggestionDate: z.string().nullable(),
    note: schemas.createTextSchema(MAX_NOTE_LENGTH),
  });

  return useForm<PaymentFields<string>, unknown, PaymentFormOutput>({
    resolver: zodResolver(schema),
    resetOptions: SYNC_RESET_OPTIONS,
    values: {
      suggestionDate,
      supplierId: payment.supplierId,
      date: payment.date,
      amountMinor: payment.amountMinor > 0 ? formatMoneyInput(payment.amountMinor) : '',
      method: payment.method,
      period: getPaymentPeriod(payment),
      note: payment.note,
    },
  });
}
