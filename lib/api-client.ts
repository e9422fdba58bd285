import createClient, { type Client } from 'openapi-fetch';

import { createResponseError } from './api-error';
import type { paths } from './api-types.generated';
import type { HttpTransport } from './http-transport';

export type ApiClient = Client<paths>;

export function createApiClient(baseUrl: string, transport: HttpTransport): ApiClient {
  return createClient<paths>({
    baseUrl,
    fetch: async (request) =>
      transport({
        url: request.url,
        method: request.method,
        headers: Object.fromEntries(request.headers),
        body: (await request.text()) || undefined,
        signal: request.signal,
      }),
  });
}

export interface ApiResult<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

/** Returns the body of a 2xx response and throws an `ApiError` for any other status. */
export async function unwrapResponse<Data>(result: Promise<ApiResult<Data>>): Promise<Data> {
  const { data, error, response } = await result;
  if (!response.ok) throw createResponseError(response.status, error);
  return data as Data;
}
