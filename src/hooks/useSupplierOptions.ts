import { useTranslation } from 'react-i18next';

import { useHousehold } from './useHousehold';

interface SupplierOption<SupplierId> {
  value: SupplierId;
  label: string;
}

/** Returns a picker option for each supplier, the archived ones last and marked. */
export function useSupplierOptions(): SupplierOption<string>[] {
  const { t } = useTranslation();
  const { suppliers } = useHousehold();

  return [...suppliers]
    .sort((first, second) => Number(second.active) - Number(first.active))
    .map(({ id, name, active }) => ({
      value: id,
      label: active ? name : t('common.archivedSupplier', { name }),
    }));
}

/** Returns the supplier options after one for all suppliers, whose value is undefined. */
export function useSupplierFilterOptions(): SupplierOption<string | undefined>[] {
  const { t } = useTranslation();
  return [{ value: undefined, label: t('common.allSuppliers') }, ...useSupplierOptions()];
}
