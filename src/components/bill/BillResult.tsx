import { useTranslation } from 'react-i18next';

import { FigureCard } from '@/components/ui/FigureCard';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { checkBill } from '@/domain/billCheck';
import type { BillContext, BillExplanation } from '@/domain/billExplanations';
import { useFormatter } from '@/hooks/useFormatter';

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
  context: BillContext;
  /** Undefined until a valid total is typed. */
  billMinor: number | undefined;
}

export function BillResult({ context, billMinor }: BillResultProps) {
  const { t } = useTranslation();
  const { formatLitres, formatMoney, formatTotals } = useFormatter();
  const { summary } = context;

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
    context,
    billMinor,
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
