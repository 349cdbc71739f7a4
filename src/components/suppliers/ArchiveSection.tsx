import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Tile } from '@/components/ui/Tile';

interface ArchiveSectionProps {
  isActive: boolean;
  onPress: () => void;
}

export function ArchiveSection({ isActive, onPress }: ArchiveSectionProps) {
  const { t } = useTranslation();
  const action = isActive ? 'archive' : 'restore';

  return (
    <RowGroup>
      <Row
        leading={
          isActive ? <Tile icon="archive-outline" tone="neutral" /> : <Tile icon="refresh" />
        }
        title={t(`suppliers.${action}.title`)}
        subtitle={t(`suppliers.${action}.subtitle`)}
        onPress={onPress}
      />
    </RowGroup>
  );
}
