import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { openSupplierEditor } from '@/components/navigation/links';
import { SupplierRow } from '@/components/suppliers/SupplierRow';
import { NavigationRow } from '@/components/ui/NavigationRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Tile } from '@/components/ui/Tile';
import { selectActiveSuppliers } from '@/domain/suppliers';
import { useHousehold } from '@/hooks/useHousehold';

export function SupplierSection() {
  const { t } = useTranslation();
  const household = useHousehold();
  const activeSuppliers = selectActiveSuppliers(household);
  const archivedCount = household.suppliers.length - activeSuppliers.length;

  return (
    <>
      <SectionHeader title={t('suppliers.title')} />
      <RowGroup>
        {activeSuppliers.map((supplier) => (
          <SupplierRow key={supplier.id} supplier={supplier} />
        ))}
        <Row
          leading={<Tile icon="add" />}
          title={t('suppliers.add')}
          titleColor="primary"
          onPress={() => openSupplierEditor()}
        />
        {archivedCount > 0 && (
          <NavigationRow
            leading={<Tile icon="archive-outline" tone="neutral" />}
            title={t('suppliers.archived')}
            value={String(archivedCount)}
            onPress={() => router.navigate('/settings/archived')}
          />
        )}
      </RowGroup>
    </>
  );
}
