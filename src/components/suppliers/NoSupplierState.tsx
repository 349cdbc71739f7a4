import { useTranslation } from 'react-i18next';

import { openSupplierEditor } from '@/components/navigation/links';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoSupplierState() {
  const { t } = useTranslation();

  return (
    <EmptyState title={t('common.noSupplier.title')} message={t('common.noSupplier.message')}>
      <Button icon="add" label={t('suppliers.add')} onPress={() => openSupplierEditor()} />
    </EmptyState>
  );
}
