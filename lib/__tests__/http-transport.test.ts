import { createHttpTransport, REQUEST_TIMEOUT_MS } from '@/lib/http-transport';

const REQUEST = { url: 'http://127.0.0.1/config', method: 'GET', headers: {} };

function rejectOnAbort({ signal }) {
  return new Promise((_, reject) => {
    signal.addEventListener('abort', () => reject(new Error('aborted')));
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('keeps a request open until the timeout', async () => {
  const onError = jest.fn();
  createHttpTransport(rejectOnAbort)(REQUEST).catch(onError);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);

  expect(onError).not.toHaveBeenCalled();
});

it('rejects with timeout after 10 s', async () => {
  const result = createHttpTransport(rejectOnAbort)(REQUEST).catch((error) => error);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toMatchObject({ code: 'timeout', status: null });
});

it('applies the timeout to a body that stalls after the headers', async () => {
  const sendRequest = async (request) => ({ status: 200, text: () => rejectOnAbort(request) });
  const result = createHttpTransport(sendRequest)(REQUEST).catch((error) => error);

  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await result).toMatchObject({ code: 'timeout' });
});

it('rejects with network_error when the connection fails', async () => {
  const transport = createHttpTransport(() => Promise.reject(new TypeError('connection refused')));

  await expect(transport(REQUEST)).rejects.toMatchObject({
    code: 'network_error',
    message: 'Needs connection',
  });
});

it('does not report a cancelled request as a connection failure', async () => {
  const controller = new AbortController();
  const result = createHttpTransport(rejectOnAbort)({ ...REQUEST, signal: controller.signal });

  controller.abort();

  await expect(result).rejects.toThrow('aborted');
});
