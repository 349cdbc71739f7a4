import { useTranslation } from 'react-i18next';

import { openSettlement } from '@/components/navigation/links';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/HeroCard';
import { listBalances, summarizeBalances } from '@/domain/balance';
import { getMonth, getMonthRange } from '@/domain/dates';
import { selectEntries, sumEntries } from '@/domain/entries';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import { useToday } from '@/hooks/useToday';

export function BalanceHero() {
  const { t } = useTranslation();
  const { formatLitres, formatMoney, formatMonthName } = useFormatter();
  const household = useHousehold();
  const currentMonth = getMonth(useToday());

  const balances = listBalances(household);
  if (balances.length === 0) {
    return null;
  }

  const { dueMinor, advanceMinor, largestDue, advances } = summarizeBalances(balances);
  const { totalMl, totalMinor } = sumEntries(selectEntries(household, getMonthRange(currentMonth)));
  const month = formatMonthName(currentMonth);
  const isAdvanceOnly = dueMinor === 0 && advanceMinor > 0;
  const advanceNotes = advances.map(({ supplier, balanceMinor }) =>
    t('today.advanceWith', { amount: formatMoney(-balanceMinor), name: supplier.name }),
  );

  return (
    <HeroCard
      label={isAdvanceOnly ? t('common.balanceStatus.advance') : t('today.balanceDue')}
      figure={formatMoney(isAdvanceOnly ? advanceMinor : dueMinor)}
      notes={balances.length > 1 ? advanceNotes : []}
      action={
        largestDue && (
          <Button
            variant="onHero"
            shape="pill"
            label={t('payments.settleUp')}
            onPress={() => openSettlement(largestDue.supplier.id)}
          />
        )
      }
      statistics={[
        { label: t('today.milkInMonth', { month }), value: formatLitres(totalMl) },
        { label: t('summary.spentInMonth', { month }), value: formatMoney(totalMinor) },
      ]}
    />
  );
}
