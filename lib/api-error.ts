export const NEEDS_CONNECTION_MESSAGE = 'Needs connection';
const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again';

/** Failures that the app detects itself. Every other `code` comes from the server. */
const CLIENT_ERROR_MESSAGES = {
  network_error: NEEDS_CONNECTION_MESSAGE,
  timeout: 'The library is taking too long to answer',
  secure_storage_unavailable: "Carrel can't reach your saved sign-in. Unlock your phone and retry",
  session_ended: 'Sign in to continue',
};

/** A failed request. `message` is shown to the member; `status` is null without a response. */
export class ApiError extends Error {
  readonly code: string;
  readonly status: number | null;

  constructor(code: string, message: string, status: number | null) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}

export function createClientError(code: keyof typeof CLIENT_ERROR_MESSAGES): ApiError {
  return new ApiError(code, CLIENT_ERROR_MESSAGES[code], null);
}

/** `body` lacks the API's error shape when a proxy in front of the server sent the response. */
export function createResponseError(status: number, body: unknown): ApiError {
  if (typeof body === 'object' && body !== null && 'code' in body && 'message' in body) {
    return new ApiError(String(body.code), String(body.message), status);
  }
  return new ApiError(
    'unexpected_response',
    "The library's service is down. Try again soon",
    status,
  );
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Whether the API itself answered with one of `statuses`. A proxy's error page does not count. */
export function isApiRefusal(error: unknown, statuses: number[]): boolean {
  if (!(error instanceof ApiError) || error.code === 'unexpected_response') return false;
  return error.status !== null && statuses.includes(error.status);
}

/** Whether the request got no response. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'network_error') || hasErrorCode(error, 'timeout');
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}
