import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Tile } from '@/components/ui/Tile';
import type { BillExplanation } from '@/domain/billExplanations';
import { joinConsecutiveDates } from '@/domain/dates';
import { useFormatter } from '@/hooks/useFormatter';

const CAUSE_TILES = {
  noDeliveryCharged: { icon: 'close', tone: 'warning' },
  unloggedDays: { icon: 'calendar-outline' },
  singleRate: { icon: 'pricetag-outline' },
  earlierBalance: { icon: 'wallet-outline' },
  paymentsDeducted: { icon: 'cash-outline' },
  roundedOnce: { icon: 'calculator-outline' },
} as const;

interface ExplanationRowProps {
  explanation: BillExplanation;
  isExact: boolean;
}

export function ExplanationRow({ explanation, isExact }: ExplanationRowProps) {
  const { t } = useTranslation();
  const { formatDateRange, formatMoney } = useFormatter();
  const amount = formatMoney(Math.abs(explanation.changeMinor));

  function describeCause(): string {
    switch (explanation.cause) {
      case 'noDeliveryCharged':
      case 'unloggedDays': {
        const dates = joinConsecutiveDates(explanation.dates).map(formatDateRange).join(', ');
        return t(`bill.causes.${explanation.cause}`, { dates });
      }
      case 'singleRate':
        return t('bill.causes.singleRate', { rate: formatMoney(explanation.rateMinor) });
      default:
        return t(`bill.causes.${explanation.cause}`);
    }
  }

  function describeEffect(): string {
    if ('dates' in explanation) {
      return t('bill.usualCost', { amount });
    }
    return t(explanation.changeMinor > 0 ? 'bill.wouldAdd' : 'bill.wouldSubtract', { amount });
  }

  return (
    <Row
      leading={<Tile {...CAUSE_TILES[explanation.cause]} />}
      title={describeCause()}
      subtitle={describeEffect()}
      trailing={isExact && <Badge tone="success" label={t('bill.exact')} />}
    />
  );
}
