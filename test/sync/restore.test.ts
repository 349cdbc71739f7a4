import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';

import type { Credentials } from '@/services/api/apiClient';
import { buildEntry, buildPayment, buildSecondSupplier } from '@test/factories';

import { completeOnboarding, createAccount, signInNewDevice } from './support/accounts';
import { startDevServer, startGunicorn, type Server } from './support/servers';
import { syncDevices } from './support/TestDevice';

const DATABASE_NAME = `milkslate_restore_${randomBytes(8).toString('hex')}`;
const DATABASE_URL = getDatabaseUrl(DATABASE_NAME);
const SECRET_KEY = randomBytes(48).toString('base64');

let server: Server;
let credentials: Credentials;

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || 'postgresql:///');
  url.pathname = `/${databaseName}`;
  return url.href;
}

function runClusterCommand(sql: string): void {
  execFileSync('psql', ['--dbname', getDatabaseUrl('postgres'), '--command', sql]);
}

function dumpDatabase(): Buffer {
  return execFileSync('pg_dump', ['--format', 'custom', '--dbname', DATABASE_URL]);
}

/** The operator's procedure: stop the server, restore the dump, and start with a new epoch. */
async function restoreDatabase(dump: Buffer): Promise<void> {
  await server.stop();
  runClusterCommand(`DROP DATABASE ${DATABASE_NAME}`);
  runClusterCommand(`CREATE DATABASE ${DATABASE_NAME}`);
  execFileSync('pg_restore', ['--dbname', DATABASE_URL], { input: dump });
  const { host } = new URL(server.url);
  server = await startGunicorn(host, { DATABASE_URL, SECRET_KEY, SYNC_EPOCH: '2' });
}

beforeAll(async () => {
  // Only the dev server creates and migrates a database, and signs up without SMTP.
  const devServer = await startDevServer(DATABASE_URL);
  credentials = await createAccount(devServer).finally(devServer.stop);
  server = await startGunicorn('127.0.0.1:0', { DATABASE_URL, SECRET_KEY, SYNC_EPOCH: '1' });
});

afterAll(() => server.stop());
afterAll(() => runClusterCommand(`DROP DATABASE IF EXISTS ${DATABASE_NAME}`));

it('puts back the additions, edits and deletions that a restored backup lacks', async () => {
  const editedEntry = buildEntry({ date: '2024-10-30' });
  const deletedEntry = buildEntry({ date: '2024-10-31' });
  const supplier = buildSecondSupplier();
  const payment = buildPayment({ date: '2024-11-01', supplierId: supplier.id });
  const first = await signInNewDevice(server, credentials);
  await first.repository.saveEntry({ entry: editedEntry });
  await first.repository.saveEntry({ entry: deletedEntry });
  await completeOnboarding(first);
  const second = await signInNewDevice(server, credentials);
  const dump = dumpDatabase();

  await first.repository.saveEntry({ entry: { ...editedEntry, note: 'Edited' } });
  await first.repository.deleteEntry(deletedEntry.id);
  await first.sync();
  await second.repository.saveSupplier({ id: supplier.id, supplier });
  await second.repository.savePayment({ id: payment.id, payment });
  await second.sync();
  await restoreDatabase(dump);
  // These take the account's version past the second cursor, so only the epoch shows the restore.
  const newEntries = ['2024-11-02', '2024-11-03', '2024-11-04'].map((date) => buildEntry({ date }));
  await first.repository.fillEntries(newEntries);
  await syncDevices(first, second);

  const { household } = await signInNewDevice(server, credentials);
  expect(household.entries).toMatchObject([{ ...editedEntry, note: 'Edited' }, ...newEntries]);
  expect(household.payments).toMatchObject([payment]);
  expect([first.household, second.household]).toEqual([household, household]);
});
