import type { TFunction } from 'i18next';

import type { RecordError } from '@/hooks/useSync';

/** Returns the server's reason for refusing a record, in the user's language. */
export function describeRecordError(t: TFunction, { code, fields = {} }: RecordError): string {
  if (code === 'record_limit_reached') {
    return t('sync.errors.recordLimit');
  }
  if (fields.updatedAt) {
    return t('sync.errors.clock');
  }

  switch (Object.values(fields)[0]) {
    case 'future_date':
      return t('validation.futureDate');
    case 'period_reversed':
      return t('validation.reversedRange');
    case 'not_multiple_of_50':
      return t('validation.quantity.notMultiple');
    case 'too_long':
      return t('sync.errors.tooLong');
    case 'out_of_range':
      return t('sync.errors.outOfRange');
    default:
      return t('sync.errors.invalid');
  }
}
