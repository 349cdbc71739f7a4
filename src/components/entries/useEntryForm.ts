import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { SYNC_RESET_OPTIONS } from '@/constants/forms';
import { ML_PER_LITRE } from '@/domain/quantity';
import { MAX_RATE_MINOR } from '@/domain/rates';
import type { EntryData, EntryKey } from '@/domain/records';
import { getUsualQtyMl, SESSIONS } from '@/domain/schedule';
import { findSupplier } from '@/domain/suppliers';
import { MAX_NOTE_LENGTH } from '@/domain/text';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';

interface EntryFormInput extends EntryKey {
  isNoDelivery: boolean;
  qtyMl: string;
  isRateOverridden: boolean;
  overrideRateMinor: string;
  note: string;
}

export interface EntryFormOutput extends EntryKey {
  /** Null for no delivery. */
  qtyMl: number | null;
  overrideRateMinor: number | null;
  note: string;
}

export type EntryForm = UseFormReturn<EntryFormInput, unknown, EntryFormOutput>;

/** A hidden field keeps its text in the form, but is neither validated nor saved. */
function clearHiddenFields({ isNoDelivery, isRateOverridden, ...input }: EntryFormInput) {
  return {
    ...input,
    qtyMl: isNoDelivery ? null : input.qtyMl,
    overrideRateMinor: isRateOverridden && !isNoDelivery ? input.overrideRateMinor : null,
  };
}

/** Unedited fields follow `entry`, so that a save keeps what a sync brought meanwhile. */
export function useEntryForm(entry: EntryData): EntryForm {
  const { formatMoneyInput, formatNumber } = useFormatter();
  const schemas = useFieldSchemas();
  const usualQtyMl = useUsualQtyMl(entry);

  const outputSchema = z.object({
    supplierId: z.string(),
    date: schemas.nonFutureDateSchema,
    session: z.enum(SESSIONS),
    qtyMl: schemas.quantitySchema.nullable(),
    overrideRateMinor: schemas
      .createMoneySchema({ maxMinor: MAX_RATE_MINOR, allowsZero: true })
      .nullable(),
    note: schemas.createTextSchema(MAX_NOTE_LENGTH),
  });

  return useForm<EntryFormInput, unknown, EntryFormOutput>({
    resolver: zodResolver(z.transform(clearHiddenFields).pipe(outputSchema)),
    resetOptions: SYNC_RESET_OPTIONS,
    values: {
      supplierId: entry.supplierId,
      date: entry.date,
      session: entry.session,
      isNoDelivery: entry.status === 'no_delivery',
      qtyMl: formatNumber(entry.qtyMl || usualQtyMl),
      isRateOverridden: entry.isRateOverridden,
      overrideRateMinor: formatMoneyInput(entry.rateMinor),
      note: entry.note,
    },
  });
}

/** Returns the supplier, date and session that the form currently holds. */
export function useEntryKey({ control }: EntryForm): EntryKey {
  const [supplierId, date, session] = useWatch({
    control,
    name: ['supplierId', 'date', 'session'],
  });
  return { supplierId, date, session };
}

export function useUsualQtyMl({ supplierId, session }: EntryKey): number {
  const supplier = findSupplier(useHousehold(), supplierId);
  return supplier ? getUsualQtyMl(supplier, session) : ML_PER_LITRE;
}
