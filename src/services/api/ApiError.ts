import type { components } from './schema';

type ErrorBody = components['schemas']['Error'];

export type ServerErrorCode = ErrorBody['code'];

/** `network_error` includes a timeout. `unexpected_response` did not come from the API. */
export type ApiErrorCode = ServerErrorCode | 'network_error' | 'unexpected_response';

export const STATUS_BY_ERROR_CODE: Record<ServerErrorCode, number> = {
  bad_request: 400,
  unauthorized: 401,
  account_deleted: 401,
  invalid_code: 401,
  invalid_credentials: 401,
  not_found: 404,
  method_not_allowed: 405,
  unknown_supplier: 409,
  supplier_in_use: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  validation_failed: 422,
  record_limit_reached: 422,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  database_unavailable: 503,
};

interface ApiErrorDetails {
  fields?: ErrorBody['fields'];
  retryAfterSeconds?: number | null;
  cause?: unknown;
}

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** One code for each invalid field. Empty unless `code` is `validation_failed`. */
  readonly fields: NonNullable<ErrorBody['fields']>;
  readonly retryAfterSeconds: number | null;

  constructor(code: ApiErrorCode, message: string, details: ApiErrorDetails = {}) {
    super(message, { cause: details.cause });
    this.name = 'ApiError';
    this.code = code;
    this.fields = details.fields ?? {};
    this.retryAfterSeconds = details.retryAfterSeconds ?? null;
  }
}

export function hasErrorCode<Code extends ApiErrorCode>(
  error: unknown,
  ...codes: Code[]
): error is ApiError & { code: Code } {
  return error instanceof ApiError && codes.some((code) => code === error.code);
}

/** A proxy or a captive portal can send any status, so a code counts only with its own status. */
export function createResponseError(response: Response, body: ErrorBody | undefined): ApiError {
  if (!body || STATUS_BY_ERROR_CODE[body.code] !== response.status) {
    return new ApiError('unexpected_response', `Unexpected body with status ${response.status}`);
  }
  const retryAfterSeconds = Number(response.headers.get('Retry-After')) || null;
  return new ApiError(body.code, body.message, { fields: body.fields, retryAfterSeconds });
}
