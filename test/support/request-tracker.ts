import { setTimeout as delay } from 'node:timers/promises';

/** A `fetch` for the phones that knows which requests are in flight. */
export function createRequestTracker() {
  const pendingRequests = new Set<Promise<unknown>>();

  function trackedFetch(...parameters: Parameters<typeof fetch>) {
    const request = fetch(...parameters).then(async (response) => {
      await response.clone().arrayBuffer();
      return response;
    });
    const settled = Promise.allSettled([request]).then(() => pendingRequests.delete(settled));
    pendingRequests.add(settled);
    return request;
  }

  /** Resolves once no request is in flight, including those that a response causes. */
  async function waitForRequests() {
    do {
      await Promise.all(pendingRequests);
      // TanStack Query notifies its observers in a zero-delay timeout, and React renders after that.
      await delay(0);
      await delay(0);
    } while (pendingRequests.size > 0);
  }

  return { fetch: trackedFetch, waitForRequests };
}
