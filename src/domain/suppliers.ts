import type { Household, Supplier } from './records';

export function findSupplier(
  { suppliers }: Household,
  supplierId: string | undefined,
): Supplier | undefined {
  return suppliers.find((supplier) => supplier.id === supplierId);
}

export function selectActiveSuppliers({ suppliers }: Household): Supplier[] {
  return suppliers.filter((supplier) => supplier.active);
}

/** Returns the first code point of each of the first two words of `name`. */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([initial = '']) => initial.toUpperCase()).join('');
}
