import { Tile } from '@/components/ui/Tile';
import { getInitials } from '@/domain/suppliers';

interface SupplierTileProps {
  name: string;
  isMuted?: boolean;
}

export function SupplierTile({ name, isMuted = false }: SupplierTileProps) {
  return <Tile initials={getInitials(name)} tone={isMuted ? 'neutral' : 'primary'} />;
}
