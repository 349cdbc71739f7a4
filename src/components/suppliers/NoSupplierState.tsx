import { useTranslation } from 'react-i18next';

import { openSupplierEditor } from '@/components/navigation/links';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useHousehold } from '@/hooks/useHousehold';

export function NoSupplierState() {
  const { t } = useTranslation();
  const hasArchived = useHousehold().suppliers.length > 0;

  return (
    <EmptyState
      title={t(hasArchived ? 'common.noSupplier.archivedTitle' : 'common.noSupplier.title')}
      message={t('common.noSupplier.message')}
    >
      <Button icon="add" label={t('suppliers.add')} onPress={() => openSupplierEditor()} />
    </EmptyState>
  );
}
