import { listExplanations, type BillContext, type BillExplanation } from './billExplanations';
import { groupBy } from './collections';

export interface BillCheck {
  /** Positive if the bill is higher than the household's total. */
  differenceMinor: number;
  exactExplanations: BillExplanation[];
  /** Two causes that explain the difference together. Empty if one explains it alone. */
  combinedExplanations: BillExplanation[];
  /** Causes that would move the total in the bill's direction, by another amount. */
  otherExplanations: BillExplanation[];
}

function findExactPair(
  explanations: BillExplanation[],
  differenceMinor: number,
): BillExplanation[] {
  for (const first of explanations) {
    const second = explanations.find(
      ({ cause, changeMinor }) =>
        cause !== first.cause && changeMinor + first.changeMinor === differenceMinor,
    );
    if (second) {
      return [first, second];
    }
  }
  return [];
}

/** Returns the variant of each cause that is nearest the difference and has its sign, nearest first. */
function selectClosestVariants(
  explanations: BillExplanation[],
  differenceMinor: number,
): BillExplanation[] {
  const getDistance = ({ changeMinor }: BillExplanation) => Math.abs(changeMinor - differenceMinor);
  const candidates = explanations
    .filter(({ changeMinor }) => changeMinor * differenceMinor > 0)
    .sort((first, second) => getDistance(first) - getDistance(second));
  return [...groupBy(candidates, ({ cause }) => cause).values()].flatMap((variants) =>
    variants.slice(0, 1),
  );
}

export function checkBill(context: BillContext, billMinor: number): BillCheck {
  const differenceMinor = billMinor - context.summary.totalMinor;
  const explanations = listExplanations(context);
  const closest = selectClosestVariants(explanations, differenceMinor);

  const exactExplanations = closest.filter(({ changeMinor }) => changeMinor === differenceMinor);
  const isUnexplained = differenceMinor !== 0 && exactExplanations.length === 0;
  const combinedExplanations = isUnexplained ? findExactPair(explanations, differenceMinor) : [];
  const listedCauses = [...exactExplanations, ...combinedExplanations].map(({ cause }) => cause);
  const otherExplanations = closest.filter(({ cause }) => !listedCauses.includes(cause));

  return { differenceMinor, exactExplanations, combinedExplanations, otherExplanations };
}
