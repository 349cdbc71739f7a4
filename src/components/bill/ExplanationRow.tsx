import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Tile } from '@/components/ui/Tile';
import type { BillExplanation } from '@/domain/billExplanations';
import { joinConsecutiveDates, type LocalDate } from '@/domain/dates';
import { useFormatter } from '@/hooks/useFormatter';

/** Enough for every other day of a month. */
const MAX_LISTED_RANGE_COUNT = 16;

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

  function formatDates(dates: readonly LocalDate[]): string {
    const ranges = joinConsecutiveDates(dates);
    const text = ranges.slice(0, MAX_LISTED_RANGE_COUNT).map(formatDateRange).join(', ');
    return ranges.length > MAX_LISTED_RANGE_COUNT ? `${text}, …` : text;
  }

  function describeCause(): string {
    switch (explanation.cause) {
      case 'noDeliveryCharged':
      case 'unloggedDays':
        return t(`bill.causes.${explanation.cause}`, { dates: formatDates(explanation.dates) });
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
