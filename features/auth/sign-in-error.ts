import { ApiError, getErrorMessage, isConnectionError } from '@/lib/api-error';

const SERVICE_DOWN_MESSAGE = 'Sign-in is down right now. Try again in a few minutes';

/** An outage must never read as a wrong password. */
export function getSignInErrorMessage(error: unknown): string {
  const isServerError = error instanceof ApiError && error.status !== null && error.status >= 500;
  return isServerError || isConnectionError(error) ? SERVICE_DOWN_MESSAGE : getErrorMessage(error);
}
