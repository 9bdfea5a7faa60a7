import type {Schemas} from './schemaTypes';

type ServerError = Schemas['Error'];

/** `network` means that no response arrived; `unknown` that it had no error code. */
export type ApiErrorCode = ServerError['code'] | 'network' | 'unknown';

type FieldErrors = ServerError['fields'];

const TRANSIENT_CODES: ApiErrorCode[] = [
  'network',
  'timeout',
  'rate_limited',
  'service_unavailable',
  'server_error',
];

interface ApiErrorInit {
  code: ApiErrorCode;
  message: string;
  status?: number;
  fields?: FieldErrors;
}

/** The failure of an HTTP request, a file transfer or a socket acknowledgement. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Null when the failure has no HTTP response. */
  readonly status: number | null;
  readonly fields: FieldErrors;

  constructor({code, message, status, fields}: ApiErrorInit) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status ?? null;
    this.fields = fields ?? {};
  }
}

function isServerError(body: unknown): body is ServerError {
  return typeof body === 'object' && body !== null && 'code' in body;
}

/** `body` is the parsed response; a reverse proxy's error page has no code. */
export function createResponseError(status: number, body: unknown): ApiError {
  return isServerError(body)
    ? new ApiError({...body, status})
    : new ApiError({
        code: 'unknown',
        message: `Response with status=${status} has no error code`,
        status,
      });
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the same request can succeed later without a change to its input. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (TRANSIENT_CODES.includes(error.code) || (error.status ?? 0) >= 500)
  );
}
