import type { Phone } from './phone';

type RequestHandler = (
  request: Request,
  sendRequest: () => Promise<Response>,
) => Response | Promise<Response>;

/** The path of each request that the phone has sent, in order. */
export function getRequestPaths(phone: Phone): string[] {
  return phone.services.fetch.mock.calls.map(([request]) => new URL(request.url).pathname);
}

/** Passes the phone's requests for `path` to `handleRequest`. Returns a function that undoes it. */
export function interceptRequests(
  phone: Phone,
  path: string | RegExp,
  handleRequest: RequestHandler,
) {
  const { fetch } = phone.services;
  const sendRequest = fetch.getMockImplementation()!;
  fetch.mockImplementation(async (request) => {
    const { pathname } = new URL(request.url);
    const isMatch = typeof path === 'string' ? pathname === path : path.test(pathname);
    return isMatch ? handleRequest(request, () => sendRequest(request)) : sendRequest(request);
  });
  return () => void fetch.mockImplementation(sendRequest);
}
