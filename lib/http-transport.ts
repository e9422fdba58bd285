import type { DeviceServices } from '@/services/device-services';

import { createClientError } from './api-error';

export const REQUEST_TIMEOUT_MS = 10_000;

/** Unlike a `Request`, whose body is consumed once, this can be sent again after a token refresh. */
export interface HttpRequest {
  url: string;
  method: string;
  headers: Record<string, string>;
  body?: string;
  signal?: AbortSignal;
}

/** Resolves with a response of any status; rejects with `timeout` or `network_error`. */
export type HttpTransport = (request: HttpRequest) => Promise<Response>;

export function createHttpTransport(sendRequest: DeviceServices['fetch']): HttpTransport {
  return async ({ url, signal, ...options }) => {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timeoutId = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) abortRequest();

    try {
      const response = await sendRequest(
        new Request(url, { ...options, signal: controller.signal }),
      );
      // Read the body here so that the timeout covers it. A 204 response requires a null body.
      const body = await response.text();
      return new Response(body || null, { status: response.status, headers: response.headers });
    } catch (error) {
      if (signal?.aborted) throw error;
      throw createClientError(controller.signal.aborted ? 'timeout' : 'network_error');
    } finally {
      clearTimeout(timeoutId);
      signal?.removeEventListener('abort', abortRequest);
    }
  };
}
