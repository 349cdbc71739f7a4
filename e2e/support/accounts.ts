import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import createClient from 'openapi-fetch';

import type { Household, SyncState } from '@/domain/records';
import type { components, paths } from '@/services/api/schema';

import { API_URL } from './environment';
import { buildHousehold } from './factories';
import { generateEmail, readMailedCode } from './mail';

type AuthSession = components['schemas']['AuthSession'];

export interface Account {
  email: string;
  password: string;
}

/** Returns a client that throws on every error response. */
function createApiClient(token?: string) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const client = createClient<paths>({ baseUrl: API_URL, headers });
  client.use({
    async onResponse({ request, response }) {
      if (!response.ok) {
        const body = await response.text();
        throw new Error(`${request.method} ${request.url} returned ${response.status}: ${body}`);
      }
    },
  });
  return client;
}

function buildWriteOptions<T extends { id: string; syncState: SyncState }>(record: T) {
  const { id, syncState, ...fields } = record;
  return { params: { path: { id } }, body: { ...fields, updatedAt: new Date().toISOString() } };
}

export async function createAuthSession(account: Account): Promise<AuthSession> {
  const { data: authSession } = await createApiClient().POST('/auth/password', { body: account });
  assert.ok(authSession);
  return authSession;
}

/** Writes `records` through the API, as another phone of the account would. */
async function uploadRecords(account: Account, records: Partial<Household>): Promise<void> {
  const { settings, suppliers = [], rateChanges = [], entries = [], payments = [] } = records;
  const { token } = await createAuthSession(account);
  const client = createApiClient(token);

  if (settings) {
    await client.PUT('/settings', { body: { ...settings, updatedAt: new Date().toISOString() } });
  }
  for (const supplier of suppliers) {
    await client.PUT('/suppliers/{id}', buildWriteOptions(supplier));
  }
  for (const rateChange of rateChanges) {
    await client.PUT('/rate-changes/{id}', buildWriteOptions(rateChange));
  }
  for (const entry of entries) {
    await client.PUT('/entries/{id}', buildWriteOptions(entry));
  }
  for (const payment of payments) {
    await client.PUT('/payments/{id}', buildWriteOptions(payment));
  }
}

/** Creates an account that has `records`; by default, INR settings and one supplier. */
export async function createAccount(records: Partial<Household> = {}): Promise<Account> {
  const account = { email: generateEmail(), password: randomUUID() };
  const client = createApiClient();

  await client.POST('/auth/code', { body: { email: account.email } });
  const code = await readMailedCode(account.email);
  await client.POST('/auth/signup', { body: { ...account, code } });
  await uploadRecords(account, buildHousehold(records));
  return account;
}
