import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { listMissedEntries } from '@/domain/fill';
import { useHousehold } from '@/hooks/useHousehold';
import { useToday } from '@/hooks/useToday';

import { MissedDaysSheet } from './MissedDaysSheet';

interface MissedDaysOffer {
  /** Resolves to true once no day is missed or the user fills or skips, and to false on cancel. */
  offerMissedDays: () => Promise<boolean>;
  missedDaysSheet: ReactNode;
}

/** For an edit after which the supplier's missed days are no longer expected. */
export function useMissedDaysOffer(supplierId: string): MissedDaysOffer {
  const { t } = useTranslation();
  const entries = listMissedEntries(useHousehold(), useToday(), supplierId);
  const [request, setRequest] = useState<{ resolve: (shouldContinue: boolean) => void }>();

  async function offerMissedDays(): Promise<boolean> {
    return entries.length === 0 || new Promise((resolve) => setRequest({ resolve }));
  }

  function closeSheet(shouldContinue: boolean): void {
    request?.resolve(shouldContinue);
    setRequest(undefined);
  }

  const missedDaysSheet = request && (
    <MissedDaysSheet
      entries={entries}
      subtitle={t('fill.beforeChange')}
      onFilled={() => closeSheet(true)}
      onClose={() => closeSheet(false)}
    >
      <Button variant="text" label={t('fill.skip')} onPress={() => closeSheet(true)} />
    </MissedDaysSheet>
  );

  return { offerMissedDays, missedDaysSheet };
}
