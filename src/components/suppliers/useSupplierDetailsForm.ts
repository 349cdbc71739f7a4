import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SYNC_RESET_OPTIONS } from '@/constants/forms';
import { MAX_BALANCE_MINOR } from '@/domain/balance';
import { MAX_RATE_MINOR } from '@/domain/rates';
import type { SupplierDetails, SupplierDetailsInput } from '@/domain/supplierEditing';
import { MAX_NAME_LENGTH } from '@/domain/text';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatter } from '@/hooks/useFormatter';

export type SupplierDetailsForm = UseFormReturn<SupplierDetailsInput, unknown, SupplierDetails>;

/** Starts from `draft` if there is one. Otherwise its unedited fields follow `details`. */
export function useSupplierDetailsForm(
  details: SupplierDetails,
  draft?: SupplierDetailsInput,
): SupplierDetailsForm {
  const { t } = useTranslation();
  const { formatMoneyInput } = useFormatter();
  const { createMoneySchema, createTextSchema } = useFieldSchemas();

  const schema = z
    .object({
      name: createTextSchema(MAX_NAME_LENGTH).min(1, t('suppliers.nameRequired')),
      ratePerLitreMinor: createMoneySchema({ maxMinor: MAX_RATE_MINOR }),
      initialBalanceMinor: z
        .string()
        .transform((text) => text.trim() || '0')
        .pipe(createMoneySchema({ maxMinor: MAX_BALANCE_MINOR, allowsZero: true })),
      isPaidAhead: z.boolean(),
    })
    .transform(({ isPaidAhead, initialBalanceMinor, ...fields }) => ({
      ...fields,
      initialBalanceMinor: isPaidAhead ? -initialBalanceMinor : initialBalanceMinor,
    }));

  function formatUnlessZero(amountMinor: number): string {
    return amountMinor === 0 ? '' : formatMoneyInput(amountMinor);
  }

  const input = {
    name: details.name,
    ratePerLitreMinor: formatUnlessZero(details.ratePerLitreMinor),
    initialBalanceMinor: formatUnlessZero(details.initialBalanceMinor),
    isPaidAhead: details.initialBalanceMinor < 0,
  };

  return useForm<SupplierDetailsInput, unknown, SupplierDetails>({
    resolver: zodResolver(schema),
    defaultValues: draft ?? input,
    values: draft ? undefined : input,
    resetOptions: SYNC_RESET_OPTIONS,
  });
}
