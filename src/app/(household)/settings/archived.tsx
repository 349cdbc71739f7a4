import { useTranslation } from 'react-i18next';

import { SupplierRow } from '@/components/suppliers/SupplierRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useHousehold } from '@/hooks/useHousehold';

export default function ArchivedSuppliersScreen() {
  const { t } = useTranslation();
  const suppliers = useHousehold().suppliers.filter((supplier) => !supplier.active);

  return (
    <StackScreen title={t('suppliers.archived')}>
      {suppliers.length === 0 ? (
        <EmptyState
          icon="archive-outline"
          title={t('suppliers.noneArchived')}
          message={t('suppliers.archivedMessage')}
        />
      ) : (
        <ScrollContent>
          <Text color="textMuted">{t('suppliers.archivedMessage')}</Text>
          <RowGroup>
            {suppliers.map((supplier) => (
              <SupplierRow key={supplier.id} supplier={supplier} />
            ))}
          </RowGroup>
        </ScrollContent>
      )}
    </StackScreen>
  );
}
