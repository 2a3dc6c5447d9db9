import {setUpTestServer} from '../../dev/testing/testServer';

const server = setUpTestServer();

it.each([
  ['malformed JSON', '{"email":', 400],
  ['a body over 100 kB', JSON.stringify({email: 'x'.repeat(110_000)}), 413],
  ['a body of the wrong type', '[]', 422],
])('answers %s with its status code', async (_description, body, expectedStatus) => {
  const headers = {'Content-Type': 'application/json'};

  const response = await fetch(`${server.url}/auth/signin`, {method: 'POST', headers, body});

  expect(response.status).toBe(expectedStatus);
});

it('serves /health without a token', async () => {
  expect((await server.client.get('/health')).status).toBe(200);
});

it('returns 401 for /me without a token', async () => {
  expect((await server.client.get('/me')).status).toBe(401);
});
