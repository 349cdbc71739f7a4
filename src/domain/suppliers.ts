import type { Household, Supplier } from './records';

export function findSupplier(
  { suppliers }: Household,
  supplierId: string | undefined,
): Supplier | undefined {
  return suppliers.find((supplier) => supplier.id === supplierId);
}

/** Returns an empty name while a pull has stored a record but not yet its supplier. */
export function getSupplierName(household: Household, supplierId: string): string {
  return findSupplier(household, supplierId)?.name ?? '';
}

/** Returns the supplier that a form starts with: the given one, else the first active one. */
export function findDefaultSupplier(
  household: Household,
  supplierId?: string,
): Supplier | undefined {
  return (
    findSupplier(household, supplierId) ??
    selectActiveSuppliers(household)[0] ??
    household.suppliers[0]
  );
}

/** Returns the supplier `supplierId`, or all suppliers if it is undefined. */
export function selectSuppliers({ suppliers }: Household, supplierId?: string): Supplier[] {
  return suppliers.filter((supplier) => !supplierId || supplier.id === supplierId);
}

export function selectActiveSuppliers({ suppliers }: Household): Supplier[] {
  return suppliers.filter((supplier) => supplier.active);
}

/** Returns the first code point of each of the first two words of `name`. */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([initial = '']) => initial.toUpperCase()).join('');
}
