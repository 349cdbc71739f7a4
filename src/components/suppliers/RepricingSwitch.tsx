import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Repricing } from '@/domain/repricing';
import { useFormatter } from '@/hooks/useFormatter';

interface RepricingSwitchProps {
  repricing: Repricing;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function RepricingSwitch({ repricing, ...switchProps }: RepricingSwitchProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { entries, balanceChangeMinor } = repricing;
  const amount = formatMoney(Math.abs(balanceChangeMinor));

  if (entries.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      <SwitchRow
        title={t('rates.reprice', { count: entries.length })}
        subtitle={t(balanceChangeMinor < 0 ? 'rates.lowersBalance' : 'rates.raisesBalance', {
          amount,
        })}
        {...switchProps}
      />
    </RowGroup>
  );
}
