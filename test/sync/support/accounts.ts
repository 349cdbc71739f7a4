import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import type { Change } from '@/repositories/types';
import { createApiClient, type Credentials, type SyncPage } from '@/services/api/apiClient';
import { buildSettings, buildSupplier, SUPPLIER_ID } from '@test/factories';

import type { DevServer, Server } from './servers';
import { TestDevice } from './TestDevice';

export async function createAccount(server: DevServer): Promise<Credentials> {
  const api = createApiClient(server.url, fetch);
  const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  await api.requestCode(credentials.email);
  await api.authenticate({ ...credentials, code: server.readMailedCode(credentials.email) });
  return credentials;
}

export async function completeOnboarding(device: TestDevice): Promise<void> {
  await device.repository.saveSupplier({ id: SUPPLIER_ID, supplier: buildSupplier() });
  await device.repository.saveSettings(buildSettings());
  await device.sync();
}

export async function signInNewDevice(server: Server, credentials: Credentials) {
  const device = new TestDevice(server.url);
  await device.signIn(credentials);
  return device;
}

/** Revokes the device's token on the server, so that its next request gets a 401. */
export async function revokeToken(server: Server, { authSession }: TestDevice): Promise<void> {
  assert.ok(authSession, 'revokeToken requires a signed-in device');
  await createApiClient(server.url, fetch).revokeToken(authSession.token);
}

/** Reads the account's records and tombstones without the app's storage or merge rule. */
export async function readServerChanges(server: Server, credentials: Credentials) {
  const api = createApiClient(server.url, fetch);
  const { token } = await api.authenticate(credentials);
  const changes: Change[] = [];
  let page: SyncPage | undefined;
  do {
    page = await api.getChanges(token, page?.cursor ?? null);
    changes.push(...page.changes);
  } while (page.hasMore);
  return changes;
}
