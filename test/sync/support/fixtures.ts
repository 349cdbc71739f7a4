import { v5 } from 'uuid';

import type { Entry, Household, Payment, RateChange, Supplier } from '@/domain/records';
import { pickRecordData } from '@/repositories/recordData';
import {
  SETTINGS_ID,
  type LocalRecord,
  type RecordError,
  type RecordType,
} from '@/repositories/types';
import type { AuthSession } from '@/services/api/apiClient';
import { STATUS_BY_ERROR_CODE } from '@/services/api/ApiError';

export type FakeError = RecordError & { retryAfterSeconds?: number };

export const TEST_EMAIL = 'home@example.com';
export const SEEDED_AT = '2020-01-01T00:00:00.000Z';

/** The same address always has the same user id. */
export function buildAuthSession(email = TEST_EMAIL): AuthSession {
  const id = v5(`mailto:${email}`, v5.URL);
  return { token: `token-${id}`, user: { id, email } };
}

export function listHouseholdRecords(
  { settings, suppliers, rateChanges, entries, payments }: Partial<Household>,
  updatedAt = SEEDED_AT,
): LocalRecord[] {
  function listRecords(
    type: RecordType,
    rows: readonly (Supplier | RateChange | Entry | Payment)[] = [],
  ): LocalRecord[] {
    return rows.map((row) => {
      const data = pickRecordData(type, row);
      return { type, id: row.id, updatedAt, data, syncState: row.syncState };
    });
  }

  const settingsRecords: LocalRecord[] = settings
    ? [{ type: 'settings', id: SETTINGS_ID, updatedAt, data: settings, syncState: 'synced' }]
    : [];
  return settingsRecords.concat(
    listRecords('supplier', suppliers),
    listRecords('rateChange', rateChanges),
    listRecords('entry', entries),
    listRecords('payment', payments),
  );
}

/** Returns the records of `household` as the server sends them. */
export function buildChanges(household: Partial<Household>, updatedAt = SEEDED_AT) {
  return listHouseholdRecords(household, updatedAt).map(({ syncState, ...change }) => change);
}

export function buildErrorResponse({ code, fields, retryAfterSeconds }: FakeError): Response {
  const headers = retryAfterSeconds ? { 'Retry-After': String(retryAfterSeconds) } : undefined;
  const status = STATUS_BY_ERROR_CODE[code];
  return Response.json({ code, message: code, fields }, { status, headers });
}

/** Returns a page such as a captive portal or a proxy sends. */
export function buildHtmlResponse(status: number): Response {
  return new Response('<html>Sign in to this network</html>', { status });
}
