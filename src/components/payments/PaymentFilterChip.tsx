import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { countActiveFilters } from '@/domain/paymentSearch';

import { PaymentFilterSheet, type PaymentFilterSheetProps } from './PaymentFilterSheet';

export function PaymentFilterChip(sheetProps: Omit<PaymentFilterSheetProps, 'onClose'>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const filterCount = countActiveFilters(sheetProps.filter);
  const label = t('payments.filter.open');

  return (
    <>
      <Chip
        icon="options-outline"
        label={filterCount > 0 ? `${label} · ${filterCount}` : label}
        isSelected={filterCount > 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PaymentFilterSheet onClose={() => setIsOpen(false)} {...sheetProps} />}
    </>
  );
}
