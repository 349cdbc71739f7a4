import { sumBy } from './collections';
import type { LocalDate } from './dates';
import { applyRate, selectEntries, sumEntries } from './entries';
import { listUnloggedEntries } from './fill';
import { computeAmountMinor } from './money';
import { getRateMinor } from './rates';
import type { EntryData, Household, Supplier } from './records';
import { buildUsualEntry } from './schedule';
import { sumByRate } from './statement';
import type { PeriodSummary } from './summary';

/** `changeMinor` is by how much the cause would raise the bill above the household's total. */
export type BillExplanation = { changeMinor: number } & (
  | { cause: 'noDeliveryCharged' | 'unloggedDays'; dates: LocalDate[] }
  | { cause: 'singleRate'; rateMinor: number }
  | { cause: 'earlierBalance' | 'paymentsDeducted' | 'roundedOnce' }
);

interface BillContext {
  household: Household;
  supplier: Supplier;
  /** The supplier's summary for the bill's period. */
  summary: PeriodSummary;
  today: LocalDate;
}

// Each `list…Variants` function returns the ways in which a supplier could apply one cause.

function explainByEntries(
  cause: 'noDeliveryCharged' | 'unloggedDays',
  entries: readonly EntryData[],
): BillExplanation {
  const dates = [...new Set(entries.map((entry) => entry.date))];
  return { cause, dates, changeMinor: sumEntries(entries).totalMinor };
}

function listNoDeliveryVariants({ household, supplier, summary }: BillContext): BillExplanation[] {
  const usualEntries = selectEntries(household, summary.range, supplier.id)
    .filter((entry) => entry.status === 'no_delivery')
    .map((entry) => buildUsualEntry(household, supplier, entry.date, entry.session));
  return [explainByEntries('noDeliveryCharged', usualEntries)];
}

/** The missed days alone, or also today and the days before the schedule started. */
function listUnloggedVariants({
  household,
  supplier,
  summary,
  today,
}: BillContext): BillExplanation[] {
  const missedEntries = summary.days.flatMap((day) => day.missingEntries);
  const unloggedEntries = listUnloggedEntries(household, [supplier], summary.range).filter(
    (entry) => entry.date <= today,
  );
  return [missedEntries, unloggedEntries].map((entries) =>
    explainByEntries('unloggedDays', entries),
  );
}

/** Any rate of the period or today's rate, rounded daily or once. */
function listSingleRateVariants({
  household,
  supplier,
  summary,
  today,
}: BillContext): BillExplanation[] {
  const deliveries = selectEntries(household, summary.range, supplier.id).filter(
    (entry) => entry.status === 'delivered',
  );
  const ratesMinor = new Set([
    ...deliveries.filter((entry) => !entry.isRateOverridden).map((entry) => entry.rateMinor),
    getRateMinor(supplier, household.rateChanges, summary.range.to),
    getRateMinor(supplier, household.rateChanges, today),
  ]);

  return [...ratesMinor]
    .filter((rateMinor) => deliveries.some((entry) => entry.rateMinor !== rateMinor))
    .flatMap((rateMinor) => {
      const roundedDaily = sumEntries(deliveries.map((entry) => applyRate(entry, rateMinor)));
      const totalsMinor = [roundedDaily.totalMinor, computeAmountMinor(summary.totalMl, rateMinor)];
      return totalsMinor.map((totalMinor) => ({
        cause: 'singleRate',
        rateMinor,
        changeMinor: totalMinor - summary.totalMinor,
      }));
    });
}

function listEarlierBalanceVariants({ summary }: BillContext): BillExplanation[] {
  return [{ cause: 'earlierBalance', changeMinor: summary.openingBalanceMinor }];
}

function listPaymentVariants({ summary }: BillContext): BillExplanation[] {
  return [{ cause: 'paymentsDeducted', changeMinor: -summary.paidMinor }];
}

function listRoundingVariants({ summary }: BillContext): BillExplanation[] {
  const totalMinor = sumBy(sumByRate(summary.days), ({ totalMl, rateMinor }) =>
    computeAmountMinor(totalMl, rateMinor),
  );
  return [{ cause: 'roundedOnce', changeMinor: totalMinor - summary.totalMinor }];
}

/** Returns every variant of every cause that would change the total. */
export function listExplanations(context: BillContext): BillExplanation[] {
  return [
    ...listNoDeliveryVariants(context),
    ...listUnloggedVariants(context),
    ...listSingleRateVariants(context),
    ...listEarlierBalanceVariants(context),
    ...listPaymentVariants(context),
    ...listRoundingVariants(context),
  ].filter(({ changeMinor }) => changeMinor !== 0);
}
