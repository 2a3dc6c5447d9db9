import {createHttpTransport} from './apiTransport';

const transport = createHttpTransport('https://api.example.com');
const fetchMock = jest.spyOn(global, 'fetch');

it.each([200, 403, 502])(
  'reports an HTML page with status %i as a network failure',
  async status => {
    fetchMock.mockResolvedValue(new Response('<html>Sign in to the Wi-Fi</html>', {status}));

    const result = await transport.sendRequest({method: 'POST', path: '/matches'});

    expect(result).toEqual({error: {status: null, code: 'network'}});
  },
);

it.each([
  ['a request', 10_000, {}],
  ['an upload', 60_000, {formData: new FormData()}],
])('aborts %s after %i ms', async (_description, timeoutMs, overrides) => {
  jest.useFakeTimers();
  fetchMock.mockImplementation(
    (_url, {signal}) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  const startTime = Date.now();

  const result = transport.sendRequest({path: '/me', ...overrides});
  jest.runAllTimers();

  expect(await result).toEqual({error: {status: null, code: 'timeout'}});
  expect(Date.now() - startTime).toBe(timeoutMs);
});

it('encodes query values and omits absent ones', async () => {
  fetchMock.mockResolvedValue(new Response(null, {status: 204}));

  await transport.sendRequest({path: '/matches', query: {search: 'Zoë & Co', cursor: null}});

  expect(fetchMock.mock.lastCall[0]).toBe(
    'https://api.example.com/matches?search=Zo%C3%AB%20%26%20Co',
  );
});
