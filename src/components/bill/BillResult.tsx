import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureCard } from '@/components/ui/FigureCard';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { checkBill } from '@/domain/billCheck';
import { listExplanations, type BillExplanation } from '@/domain/billExplanations';
import type { DateRange } from '@/domain/dates';
import type { Supplier } from '@/domain/records';
import { summarizePeriod } from '@/domain/summary';
import { useFormatter } from '@/hooks/useFormatter';
import { useHousehold } from '@/hooks/useHousehold';
import { useToday } from '@/hooks/useToday';

import { ExplanationRow } from './ExplanationRow';

interface ExplanationSectionProps {
  title: string;
  explanations: readonly BillExplanation[];
  isExact?: boolean;
}

function ExplanationSection({ title, explanations, isExact = false }: ExplanationSectionProps) {
  if (explanations.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {explanations.map((explanation) => (
          <ExplanationRow key={explanation.cause} explanation={explanation} isExact={isExact} />
        ))}
      </RowGroup>
    </>
  );
}

interface BillResultProps {
  supplier: Supplier;
  range: DateRange;
  /** Undefined until a valid total is typed. */
  billMinor: number | undefined;
}

export function BillResult({ supplier, range, billMinor }: BillResultProps) {
  const { t } = useTranslation();
  const { formatLitres, formatMoney, formatTotals } = useFormatter();
  const household = useHousehold();
  const today = useToday();

  // Both visit every day of `range`, which can span years, so neither may run on each keystroke.
  const summary = useMemo(
    () => summarizePeriod(household, { range, today, supplierId: supplier.id }),
    [household, range, supplier.id, today],
  );
  const explanations = useMemo(
    () => listExplanations({ household, supplier, summary, today }),
    [household, summary, supplier, today],
  );

  if (billMinor === undefined) {
    return (
      <FigureCard
        label={t('bill.records')}
        figure={formatMoney(summary.totalMinor)}
        caption={formatLitres(summary.totalMl)}
      />
    );
  }

  const { differenceMinor, exactExplanations, combinedExplanations, otherExplanations } = checkBill(
    billMinor,
    summary.totalMinor,
    explanations,
  );
  const caption = `${t('bill.records')}: ${formatTotals(summary)}`;
  if (differenceMinor === 0) {
    return (
      <FigureCard
        label={t('bill.matches')}
        figure={formatMoney(billMinor)}
        color="success"
        caption={caption}
      />
    );
  }

  return (
    <>
      <FigureCard
        label={differenceMinor > 0 ? t('bill.higher') : t('bill.lower')}
        figure={formatMoney(Math.abs(differenceMinor))}
        caption={caption}
      />
      <ExplanationSection title={t('bill.exactSection')} explanations={exactExplanations} isExact />
      <ExplanationSection title={t('bill.combinedSection')} explanations={combinedExplanations} />
      {exactExplanations.length + combinedExplanations.length === 0 && (
        <Notice message={t('bill.noExactCause')} />
      )}
      <ExplanationSection title={t('bill.otherSection')} explanations={otherExplanations} />
    </>
  );
}
