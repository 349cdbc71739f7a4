import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { listMissedEntries } from '@/domain/fill';
import { useHousehold } from '@/hooks/useHousehold';
import { useToday } from '@/hooks/useToday';

import { MissedDaysSheet } from './MissedDaysSheet';

export function MissedDaysNotice({ supplierId }: { supplierId?: string }) {
  const { t } = useTranslation();
  const entries = listMissedEntries(useHousehold(), useToday(), supplierId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = new Set(entries.map((entry) => entry.date)).size;
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      {count > 0 && (
        <Notice
          icon="calendar-outline"
          message={t('fill.notice', { count })}
          action={{ label: t('fill.open'), onPress: () => setIsSheetOpen(true) }}
        />
      )}
      {isSheetOpen && (
        <MissedDaysSheet
          entries={entries}
          subtitle={t('fill.keepsSaved')}
          onFilled={closeSheet}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
