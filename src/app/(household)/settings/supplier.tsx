import { useLocalSearchParams } from 'expo-router';

import { NewSupplierEditor } from '@/components/suppliers/NewSupplierEditor';
import { SavedSupplierEditor } from '@/components/suppliers/SavedSupplierEditor';
import { findSupplier } from '@/domain/suppliers';
import { useHousehold } from '@/hooks/useHousehold';

export default function SupplierEditorScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const supplier = findSupplier(useHousehold(), id);

  return supplier ? <SavedSupplierEditor supplier={supplier} /> : <NewSupplierEditor />;
}
