import { createApiClient, unwrapResponse } from '@/lib/api-client';
import { getErrorMessage } from '@/lib/api-error';

function createClient(body, status = 200) {
  const transport = jest.fn(async () => new Response(body, { status }));
  return { api: createApiClient('http://127.0.0.1', transport), transport };
}

it('returns a null body as data', async () => {
  const { api } = createClient('null');

  expect(await unwrapResponse(api.GET('/me/assignment'))).toBeNull();
});

it('percent-encodes plus signs in a query', async () => {
  const { api, transport } = createClient('{}');

  await api.GET('/catalog', { params: { query: { q: 'C++' } } });

  expect(transport.mock.calls[0][0].url).toBe('http://127.0.0.1/catalog?q=C%2B%2B');
});

it("throws the server's code and message", async () => {
  const { api } = createClient('{"code":"seat_taken","message":"Seat just taken"}', 409);

  await expect(unwrapResponse(api.GET('/rooms'))).rejects.toMatchObject({
    code: 'seat_taken',
    message: 'Seat just taken',
    status: 409,
  });
});

it("replaces a proxy's HTML error page with a plain message", async () => {
  const { api } = createClient('<h1>502 Bad Gateway</h1>', 502);

  await expect(unwrapResponse(api.GET('/rooms'))).rejects.toMatchObject({
    message: "The library's service is down. Try again soon",
    status: 502,
  });
});

it('hides the text of a programming error', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe('Something went wrong. Try again');
});
