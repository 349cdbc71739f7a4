import { useTranslation } from 'react-i18next';

import { SelectRow } from '@/components/ui/SelectRow';
import { useSupplierOptions } from '@/hooks/useSupplierOptions';

interface SupplierSelectRowProps {
  value: string;
  onChange: (supplierId: string) => void;
}

export function SupplierSelectRow(selectProps: SupplierSelectRowProps) {
  const { t } = useTranslation();
  const options = useSupplierOptions();

  return (
    <SelectRow
      icon="storefront-outline"
      title={t('common.supplier')}
      options={options}
      {...selectProps}
    />
  );
}
