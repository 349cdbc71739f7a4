import { ApiError, createResponseError } from './ApiError';
import type { components } from './schema';

const REQUEST_TIMEOUT_MS = 15_000;

export interface FetchResult<Data> {
  data?: Data;
  error?: components['schemas']['Error'];
  response: Response;
}

type Send<Data> = (signal: AbortSignal) => Promise<FetchResult<Data>>;

/** The timeout also covers reading the body. */
async function sendWithTimeout<Data>(send: Send<Data>): Promise<FetchResult<Data>> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await send(controller.signal);
  } catch (cause) {
    if (cause instanceof SyntaxError) {
      throw new ApiError('unexpected_response', 'The response body is not JSON', { cause });
    }
    throw new ApiError('network_error', 'The request failed or timed out', { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** `isExpected` tells the API's response from other JSON with a 2xx status. */
export async function requestJson<Data>(
  send: Send<Data>,
  isExpected: (data: Data) => boolean,
): Promise<Data> {
  const { data, error, response } = await sendWithTimeout(send);
  if (!data || !isExpected(data)) {
    throw createResponseError(response, error);
  }
  return data;
}

export async function requestNoContent(send: Send<unknown>): Promise<void> {
  const { error, response } = await sendWithTimeout(send);
  if (response.status !== 204) {
    throw createResponseError(response, error);
  }
}
