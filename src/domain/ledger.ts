import { compareStrings } from './collections';
import { getMonth, MIN_DATE, type LocalDate, type Month } from './dates';
import { compareNewestFirst } from './payments';
import type { Household, Payment, Supplier } from './records';

interface BaseLine {
  id: string;
  date: LocalDate;
  /** Positive if the line raises what is due. */
  changeMinor: number;
}

type InitialBalanceLine = BaseLine & { type: 'initialBalance' };
type MilkLine = BaseLine & { type: 'milk'; month: Month; totalMl: number };
type PaymentLine = BaseLine & { type: 'payment'; payment: Payment };

export type LedgerLine = InitialBalanceLine | MilkLine | PaymentLine;

export interface LedgerItem {
  id: string;
  line: LedgerLine;
  /** The running balance after `line`. */
  balanceMinor: number;
}

/** A month's milk is dated by its last entry, so that a payment made afterwards follows it. */
function listMilkLines({ entries }: Household, supplierId: string): MilkLine[] {
  const lines: MilkLine[] = [];
  for (const entry of entries.filter((candidate) => candidate.supplierId === supplierId)) {
    let line = lines.at(-1);
    if (!line || !entry.date.startsWith(line.month)) {
      const month = getMonth(entry.date);
      line = { type: 'milk', id: month, month, date: entry.date, totalMl: 0, changeMinor: 0 };
      lines.push(line);
    }
    line.date = entry.date;
    line.totalMl += entry.qtyMl;
    line.changeMinor += entry.amountMinor;
  }
  return lines;
}

function listPaymentLines({ payments }: Household, supplierId: string): PaymentLine[] {
  return payments
    .filter((payment) => payment.supplierId === supplierId)
    .sort(compareNewestFirst)
    .reverse()
    .map((payment) => ({
      type: 'payment',
      id: payment.id,
      date: payment.date,
      changeMinor: -payment.amountMinor,
      payment,
    }));
}

/** Returns how the supplier's balance came about, newest first. */
export function buildLedger(household: Household, supplier: Supplier): LedgerItem[] {
  // The sort is stable, so on one date the milk stays before the payments.
  const lines: LedgerLine[] = [
    ...listMilkLines(household, supplier.id),
    ...listPaymentLines(household, supplier.id),
  ].sort((first, second) => compareStrings(first.date, second.date));

  if (supplier.initialBalanceMinor !== 0) {
    const changeMinor = supplier.initialBalanceMinor;
    lines.unshift({ type: 'initialBalance', id: supplier.id, date: MIN_DATE, changeMinor });
  }

  let balanceMinor = 0;
  const items = lines.map((line) => {
    balanceMinor += line.changeMinor;
    return { id: line.id, line, balanceMinor };
  });
  return items.reverse();
}
