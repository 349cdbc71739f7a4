import { buildEntry } from '@test/factories';
import { API_URL, installFakeApi, TEST_CODE, TEST_EMAIL, TEST_PASSWORD } from '@test/fakeApi';
import { buildErrorResponse, buildHtmlResponse, SEEDED_AT } from '@test/sync/support/fixtures';

import { createApiClient } from '../apiClient';
import { ApiError } from '../ApiError';

const deletion = { type: 'entry', id: buildEntry().id, updatedAt: SEEDED_AT, data: null } as const;

function createClientWithResponse(response: Response) {
  return createApiClient(API_URL, async () => response);
}

it.each([
  ['POST /auth/verify', { email: TEST_EMAIL, code: TEST_CODE }],
  ['POST /auth/password', { email: TEST_EMAIL, password: TEST_PASSWORD }],
  ['POST /auth/signup', { email: TEST_EMAIL, code: TEST_CODE, password: TEST_PASSWORD }],
])('selects %s for the credentials %j', async (route, credentials) => {
  const api = installFakeApi();

  await createApiClient(API_URL, fetch).authenticate(credentials);

  expect(api.getRequests()).toMatchObject([{ route, body: credentials }]);
});

it('reports the code and the fields of a refusal', async () => {
  const refusal = { code: 'validation_failed', fields: { email: 'invalid' } } as const;

  const result = createClientWithResponse(buildErrorResponse(refusal)).requestCode('home');

  await expect(result).rejects.toBeInstanceOf(ApiError);
  await expect(result).rejects.toMatchObject(refusal);
});

it('reports the Retry-After header', async () => {
  const response = buildErrorResponse({ code: 'rate_limited', retryAfterSeconds: 42 });

  const result = createClientWithResponse(response).requestCode(TEST_EMAIL);

  await expect(result).rejects.toMatchObject({ retryAfterSeconds: 42 });
});

it('reports a network error after 15 seconds without a response', async () => {
  jest.useFakeTimers();
  installFakeApi().hangRoute('GET /config');
  const handleError = jest.fn();
  createApiClient(API_URL, fetch).getRemoteConfig().catch(handleError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'network_error' }));
});

describe.each([
  ['HTML with status 200', () => buildHtmlResponse(200)],
  ['HTML with status 401', () => buildHtmlResponse(401)],
  ['an empty body with status 200', () => new Response('')],
  ['other JSON with status 200', () => Response.json({ captive: true })],
  ['other JSON with status 401', () => Response.json({ code: 'proxy_auth' }, { status: 401 })],
  ['JSON null with status 422', () => Response.json(null, { status: 422 })],
])('%s', (_name, buildResponse) => {
  const expected = { code: 'unexpected_response' };

  it('is not taken for a page of changes', async () => {
    const client = createClientWithResponse(buildResponse());

    await expect(client.getChanges('token', null)).rejects.toMatchObject(expected);
  });

  it('is not taken for a stored change', async () => {
    const client = createClientWithResponse(buildResponse());

    await expect(client.pushChange('token', deletion)).rejects.toMatchObject(expected);
  });

  it('is not taken for a deleted account', async () => {
    const client = createClientWithResponse(buildResponse());

    await expect(client.deleteAccount('token')).rejects.toMatchObject(expected);
  });
});
