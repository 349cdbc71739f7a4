import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SYNC_RESET_OPTIONS } from '@/constants/forms';
import { getUsualQtyMl, SUPPLIER_SESSIONS } from '@/domain/schedule';
import type { SupplierSchedule, SupplierScheduleInput } from '@/domain/supplierEditing';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatter } from '@/hooks/useFormatter';

const SUGGESTED_EVENING_QTY_ML = 500;

export type SupplierScheduleForm = UseFormReturn<SupplierScheduleInput, unknown, SupplierSchedule>;

function clearHiddenQuantity(input: SupplierScheduleInput) {
  return {
    ...input,
    defaultEveningQtyMl: input.sessions === 'both' ? input.defaultEveningQtyMl : null,
  };
}

/** Starts from `draft` if there is one. Otherwise its unedited fields follow `schedule`. */
export function useSupplierScheduleForm(
  schedule: SupplierSchedule,
  draft?: SupplierScheduleInput,
): SupplierScheduleForm {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { quantitySchema } = useFieldSchemas();

  const outputSchema = z.object({
    sessions: z.enum(SUPPLIER_SESSIONS),
    defaultQtyMl: quantitySchema,
    defaultEveningQtyMl: quantitySchema.nullable(),
    deliveryWeekdays: z.array(z.number()).min(1, t('suppliers.weekdaysRequired')),
  });

  const eveningQtyMl =
    schedule.sessions === 'both' ? getUsualQtyMl(schedule, 'evening') : SUGGESTED_EVENING_QTY_ML;
  const input = {
    sessions: schedule.sessions,
    defaultQtyMl: formatNumber(schedule.defaultQtyMl),
    defaultEveningQtyMl: formatNumber(eveningQtyMl),
    deliveryWeekdays: schedule.deliveryWeekdays,
  };

  return useForm<SupplierScheduleInput, unknown, SupplierSchedule>({
    resolver: zodResolver(z.transform(clearHiddenQuantity).pipe(outputSchema)),
    defaultValues: draft ?? input,
    values: draft ? undefined : input,
    resetOptions: SYNC_RESET_OPTIONS,
  });
}
