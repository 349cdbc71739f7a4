import { compareStrings } from './collections';
import { getMonth, MIN_DATE, type LocalDate, type Month } from './dates';
import { compareNewestFirst } from './payments';
import type { Entry, Household, Payment, Supplier } from './records';

export type LedgerLine = {
  id: string;
  /** For milk, the date of its last entry. */
  date: LocalDate;
  /** Positive if the line raises what is due. */
  changeMinor: number;
  /** The running balance after the line. */
  balanceMinor: number;
} & (
  | { type: 'initialBalance' }
  | { type: 'milk'; month: Month; firstDate: LocalDate; totalMl: number }
  | { type: 'payment'; payment: Payment }
);

/** Oldest first. The sort is stable, so on one date the entries stay before the payments. */
function listRecords(household: Household, supplierId: string): (Entry | Payment)[] {
  const entries = household.entries.filter((entry) => entry.supplierId === supplierId);
  const payments = household.payments
    .filter((payment) => payment.supplierId === supplierId)
    .sort(compareNewestFirst)
    .reverse();
  return [...entries, ...payments].sort((first, second) => compareStrings(first.date, second.date));
}

function appendPayment(lines: LedgerLine[], payment: Payment): void {
  const { id, date, amountMinor } = payment;
  const balanceMinor = (lines.at(-1)?.balanceMinor ?? 0) - amountMinor;
  lines.push({ type: 'payment', id, date, payment, changeMinor: -amountMinor, balanceMinor });
}

function appendEntry(lines: LedgerLine[], { id, date, qtyMl, amountMinor }: Entry): void {
  const lastLine = lines.at(-1);
  const month = getMonth(date);
  const balanceMinor = (lastLine?.balanceMinor ?? 0) + amountMinor;

  if (lastLine?.type === 'milk' && lastLine.month === month) {
    lastLine.date = date;
    lastLine.totalMl += qtyMl;
    lastLine.changeMinor += amountMinor;
    lastLine.balanceMinor = balanceMinor;
  } else {
    const milk = { month, firstDate: date, totalMl: qtyMl };
    lines.push({ type: 'milk', id, date, ...milk, changeMinor: amountMinor, balanceMinor });
  }
}

/**
 * Returns how the supplier's balance came about, newest first. A payment splits its month's milk,
 * so that each running balance is the true one of its date.
 */
export function buildLedger(household: Household, supplier: Supplier): LedgerLine[] {
  const { id, initialBalanceMinor: balanceMinor } = supplier;
  const lines: LedgerLine[] = [];

  if (balanceMinor !== 0) {
    lines.push({
      type: 'initialBalance',
      id,
      date: MIN_DATE,
      changeMinor: balanceMinor,
      balanceMinor,
    });
  }
  for (const record of listRecords(household, id)) {
    if ('method' in record) {
      appendPayment(lines, record);
    } else {
      appendEntry(lines, record);
    }
  }
  return lines.reverse();
}
