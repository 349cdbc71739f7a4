import { buildEntry, buildPayment, buildSettings, buildSupplier } from '@test/factories';
import { installFakeApi, type FakeApi } from '@test/fakeApi';
import { createSignedInDevice } from '@test/sync/support/fakeApiDevice';
import { buildErrorResponse, buildHtmlResponse } from '@test/sync/support/fixtures';
import type { TestDevice } from '@test/sync/support/TestDevice';

let api: FakeApi;
let device: TestDevice;
let signInRequestCount: number;

function listRoutesAfterSignIn(): string[] {
  const requests = api.getRequests().slice(signInRequestCount);
  return requests.map((request) => request.route);
}

function interceptEntryRequests(respond: () => Response): void {
  device.fetch = async (request) =>
    request.url.includes('/entries/') ? respond() : fetch(request);
}

beforeEach(async () => {
  jest.useFakeTimers();
  api = installFakeApi();
  device = await createSignedInDevice();
  signInRequestCount = api.getRequests().length;
  await device.repository.saveEntry({ entry: buildEntry() });
});

it('sends only the fields of the API', async () => {
  const { id, syncState, ...data } = buildEntry();

  await device.sync();

  const [request] = api.getRequests('PUT /entries/{id}');
  expect(request?.body).toEqual({ ...data, updatedAt: new Date().toISOString() });
});

it('pulls, then uploads settings and suppliers before other records', async () => {
  const supplier = buildSupplier();
  await device.repository.saveSupplier({ id: supplier.id, supplier });
  await device.repository.saveSettings(buildSettings());

  await device.sync();

  expect(listRoutesAfterSignIn()).toEqual([
    'GET /sync',
    'PUT /settings',
    'PUT /suppliers/{id}',
    'PUT /entries/{id}',
  ]);
});

it('keeps an edit that is made while the previous version is in flight', async () => {
  const entry = buildEntry({ qtyMl: 1500 });
  device.runDuringRequest('PUT', () => device.repository.saveEntry({ entry }));

  await device.sync();

  expect(device.household.entries).toMatchObject([{ qtyMl: 1500, syncState: 'pending' }]);
});

it('runs one more sync for all the requests that are made during a sync', async () => {
  let laterSyncs: Promise<void>[] = [];
  device.runDuringRequest('GET', async () => {
    laterSyncs = [device.sync(), device.sync(), device.sync()];
  });

  await device.sync();
  await Promise.all(laterSyncs);

  expect(listRoutesAfterSignIn()).toEqual(['GET /sync', 'PUT /entries/{id}', 'GET /sync']);
});

it('stops after three network errors', async () => {
  const entries = [1, 2, 3, 4].map((day) => buildEntry({ date: `2027-01-0${day}` }));
  await device.repository.fillEntries(entries);
  const failRequest = jest.fn(() => {
    throw new TypeError('Network request failed');
  });
  interceptEntryRequests(failRequest);

  await device.sync();

  expect(failRequest).toHaveBeenCalledTimes(3);
});

describe.each([
  ['500', () => buildErrorResponse({ code: 'internal_error' })],
  ['429', () => buildErrorResponse({ code: 'rate_limited' })],
  ['409 unknown_supplier', () => buildErrorResponse({ code: 'unknown_supplier' })],
  ['HTML 200', () => buildHtmlResponse(200)],
  ['HTML 401', () => buildHtmlResponse(401)],
  ['HTML 408', () => buildHtmlResponse(408)],
  ['HTML 422', () => buildHtmlResponse(422)],
])('the response %s', (_name, buildResponse) => {
  beforeEach(() => interceptEntryRequests(buildResponse));

  it('leaves the record pending for a retry', async () => {
    await device.sync();

    expect(device.snapshot.unsyncedRecords).toMatchObject([{ syncState: 'pending' }]);
    expect(device.syncStatus.hasFailed).toBe(true);
  });

  it('does not block the next record', async () => {
    const payment = buildPayment();
    await device.repository.savePayment({ id: payment.id, payment });

    await device.sync();

    expect(device.household.payments).toMatchObject([{ syncState: 'synced' }]);
  });
});

describe("the API's 422", () => {
  const error = { code: 'validation_failed', fields: { date: 'future_date' } } as const;

  beforeEach(() => api.failRoute('PUT /entries/{id}', error));

  it('marks the record failed, with the reason', async () => {
    await device.sync();

    expect(device.snapshot.unsyncedRecords).toMatchObject([{ syncState: 'failed', error }]);
    expect(device.syncStatus.hasFailed).toBe(false);
  });

  it('stops automatic uploads of the record', async () => {
    await device.sync();
    await device.sync();

    expect(api.getRequests('PUT /entries/{id}')).toHaveLength(1);
  });

  it('does not apply to an edit that is made while the request is in flight', async () => {
    device.runDuringRequest('PUT', () => device.repository.saveEntry({ entry: buildEntry() }));

    await device.sync();

    expect(device.snapshot.unsyncedRecords).toMatchObject([{ syncState: 'pending' }]);
  });

  it('is cleared by an edit', async () => {
    await device.sync();

    await device.repository.saveEntry({ entry: buildEntry({ qtyMl: 500 }) });

    expect(device.snapshot.unsyncedRecords).toMatchObject([{ syncState: 'pending', error: null }]);
  });
});
