import type { BillExplanation } from './billExplanations';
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

function canCombine(first: BillExplanation, second: BillExplanation): boolean {
  const causes = [first.cause, second.cause];
  // `roundedOnce` rounds at the entries' own rates, which `singleRate` replaces.
  const isContradictory = causes.includes('singleRate') && causes.includes('roundedOnce');
  return first.cause !== second.cause && !isContradictory;
}

function findExactPair(
  explanations: BillExplanation[],
  differenceMinor: number,
): BillExplanation[] {
  for (const first of explanations) {
    const second = explanations.find(
      (other) =>
        canCombine(first, other) && first.changeMinor + other.changeMinor === differenceMinor,
    );
    if (second) {
      return [first, second];
    }
  }
  return [];
}

/** Returns each cause's closest variant with the sign of `differenceMinor`, closest first. */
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

/** Ranks `explanations` against the difference between the bill and the household's total. */
export function checkBill(
  billMinor: number,
  totalMinor: number,
  explanations: BillExplanation[],
): BillCheck {
  const differenceMinor = billMinor - totalMinor;
  const closest = selectClosestVariants(explanations, differenceMinor);

  const exactExplanations = closest.filter(({ changeMinor }) => changeMinor === differenceMinor);
  const isUnexplained = differenceMinor !== 0 && exactExplanations.length === 0;
  const combinedExplanations = isUnexplained ? findExactPair(explanations, differenceMinor) : [];
  const listedCauses = [...exactExplanations, ...combinedExplanations].map(({ cause }) => cause);
  const otherExplanations = closest.filter(({ cause }) => !listedCauses.includes(cause));

  return { differenceMinor, exactExplanations, combinedExplanations, otherExplanations };
}
