import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useIsCompactLayout } from '@/hooks/useLayout';
import { useSupplierFilterOptions } from '@/hooks/useSupplierOptions';

interface SupplierFilterChipProps {
  value: string | undefined;
  onChange: (supplierId: string | undefined) => void;
}

export function SupplierFilterChip({ value, onChange }: SupplierFilterChipProps) {
  const { t } = useTranslation();
  const options = useSupplierFilterOptions();
  const isCompact = useIsCompactLayout();
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? t('common.supplier');

  return (
    <>
      <Chip
        label={isCompact && !value ? t('common.all') : label}
        trailingIcon="chevron-down"
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('common.supplier')}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
