import { getEntryId } from '@/domain/records';
import { SESSIONS } from '@/domain/schedule';
import type { UndoToken } from '@/repositories/householdRepository';
import type { Change } from '@/repositories/types';
import { buildEntry, buildPayment, buildRateChange, buildSupplier } from '@test/factories';

import type { Random, Weighted } from './random';
import type { TestDevice } from '../support/TestDevice';

// Few ids make conflicts frequent. They span several storage keys.
const DATES = ['2024-10-30', '2024-10-31', '2024-11-01', '2024-11-02'];
const PAYMENT_IDS = ['a', 'b', 'c'].map((digit) => `${digit}0000000-0000-4000-8000-000000000000`);

/** A user who makes random edits on `device` and records the writes that the app confirmed. */
export function createUser(device: TestDevice, random: Random) {
  const confirmedWrites = new Set<Change>();
  let undoToken: UndoToken | null = null;

  async function trackWrites(result: Promise<UndoToken>): Promise<void> {
    undoToken = await result;
    undoToken.writes.forEach(({ next }) => confirmedWrites.add(next));
  }

  function buildRandomEntry(date = random.pickItem(DATES)) {
    const qtyMl = 50 * random.pickInteger(1, 400);
    return buildEntry({ date, session: random.pickItem(SESSIONS), qtyMl });
  }

  function saveEntry() {
    return trackWrites(device.repository.saveEntry({ entry: buildRandomEntry() }));
  }

  function moveEntry() {
    const movedFromId = getEntryId(buildRandomEntry());
    return trackWrites(device.repository.saveEntry({ entry: buildRandomEntry(), movedFromId }));
  }

  function deleteEntry() {
    return trackWrites(device.repository.deleteEntry(getEntryId(buildRandomEntry())));
  }

  function fillEntries() {
    return trackWrites(device.repository.fillEntries(DATES.map(buildRandomEntry)));
  }

  function savePayment() {
    const id = random.pickItem(PAYMENT_IDS);
    const amountMinor = random.pickInteger(1, 100_000);
    const payment = buildPayment({ date: random.pickItem(DATES), amountMinor });
    return trackWrites(device.repository.savePayment({ id, payment }));
  }

  function deletePayment() {
    return trackWrites(device.repository.deletePayment(random.pickItem(PAYMENT_IDS)));
  }

  function renameSupplier() {
    const supplier = buildSupplier({ name: `Dairy ${random.pickInteger(1, 1000)}` });
    return trackWrites(device.repository.saveSupplier({ id: supplier.id, supplier }));
  }

  function changeRate() {
    const effectiveFrom = random.pickItem(DATES);
    const rateMinor = random.pickInteger(5000, 8000);
    const rateChange = buildRateChange({ effectiveFrom, ratePerLitreMinor: rateMinor });
    const repricedEntries = device.household.entries
      .filter((entry) => entry.date >= effectiveFrom)
      .map((entry) => ({ ...entry, rateMinor }));
    return trackWrites(device.repository.saveRateChange({ rateChange, repricedEntries }));
  }

  async function undoLastAction(): Promise<void> {
    if (undoToken) {
      undoToken.writes.forEach(({ next }) => confirmedWrites.delete(next));
      await device.repository.undoWrites(undoToken);
      undoToken = null;
    }
  }

  async function discardRecord(): Promise<void> {
    const { unsyncedRecords } = device.snapshot;
    const record = unsyncedRecords.find(({ type }) => type !== 'supplier');
    if (record) {
      const discardedWrites = [...confirmedWrites].filter((write) => write.id === record.id);
      discardedWrites.forEach((write) => confirmedWrites.delete(write));
      await device.dataLayer.syncRepository.discardRecord(record);
    }
  }

  const actions: Weighted<() => Promise<void>> = [
    [6, saveEntry],
    [2, moveEntry],
    [3, deleteEntry],
    [3, fillEntries],
    [3, savePayment],
    [1, deletePayment],
    [1, renameSupplier],
    [1, changeRate],
    [4, undoLastAction],
    [1, discardRecord],
  ];

  /** Does nothing unless the app would show its screens. */
  async function runAction(): Promise<void> {
    if (device.authSession && device.snapshot.hasDownloaded) {
      await random.pickWeighted(actions)();
    }
  }

  /** The Undo toast does not survive a restart or a sign-out. */
  function dismissUndo(): void {
    undoToken = null;
  }

  return { device, confirmedWrites, runAction, dismissUndo };
}
