import type { Clock } from '@/repositories/types';
import type { Fetch } from '@/services/api/apiClient';

import type { Random, Weighted } from './random';
import { buildErrorResponse, buildHtmlResponse } from '../support/fixtures';

export function createNetwork(random: Random, clock: Clock) {
  const delayedRequests: Request[] = [];

  /** Reports the simulated clock as `serverTime`, so that a seed repeats exactly. */
  async function sendRequest(request: Request): Promise<Response> {
    const response = await fetch(request);
    const body = await response.json();
    if ('serverTime' in body) {
      body.serverTime = new Date(clock.now()).toISOString();
    }
    return Response.json(body, { status: response.status });
  }

  async function dropRequest(): Promise<never> {
    throw new TypeError('Network request failed');
  }

  async function dropResponse(request: Request): Promise<never> {
    await sendRequest(request);
    return dropRequest();
  }

  function delayRequest(request: Request): Promise<never> {
    delayedRequests.push(request);
    return dropRequest();
  }

  const outcomes: Weighted<Fetch> = [
    [70, sendRequest],
    [5, dropRequest],
    [8, dropResponse],
    [5, delayRequest],
    [2, async () => buildErrorResponse({ code: 'rate_limited', retryAfterSeconds: 1 })],
    [2, async () => buildErrorResponse({ code: 'internal_error' })],
    [3, async () => buildErrorResponse({ code: 'record_limit_reached' })],
    [5, async () => buildHtmlResponse(random.pickItem([200, 401, 408, 422, 502]))],
  ];

  function sendWithFaults(request: Request): Promise<Response> {
    return random.pickWeighted(outcomes)(request);
  }

  /** Delivers requests whose senders have given up on them, newest first. */
  async function deliverDelayedRequests(): Promise<void> {
    for (const request of delayedRequests.splice(0).reverse()) {
      await sendRequest(request);
    }
  }

  return { sendRequest, sendWithFaults, deliverDelayedRequests };
}
