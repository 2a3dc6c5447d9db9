import {setUpTestServer} from '../../../dev/testing/testServer';

const server = setUpTestServer();

function signIn(email, password) {
  return server.client.post('/auth/signin', {email, password});
}

function refreshSession({refreshToken}) {
  return server.client.post('/auth/refresh', {refreshToken});
}

describe('sign-up', () => {
  it.each(['short1', 'lettersonly', '12345678', `a1${'x'.repeat(127)}`])(
    'rejects the password %s',
    async password => {
      const response = await server.client.post('/auth/signup', {email: 'a@example.com', password});

      expect(response).toMatchObject({
        status: 422,
        body: {error: {fieldErrors: {password: expect.any(String)}}},
      });
    },
  );

  it('returns 409 for a registered e-mail in another letter case', async () => {
    const {email, password} = await server.createUser();

    const response = await server.client.post('/auth/signup', {
      email: email.toUpperCase(),
      password,
    });

    expect(response.status).toBe(409);
  });

  it('stores the password as an Argon2id hash', async () => {
    const user = await server.createUser();

    const [account] = await server.database.query(
      'SELECT password_hash FROM accounts WHERE profile_id = $1',
      [user.id],
    );

    expect(account.password_hash).toMatch(/^\$argon2id\$/);
  });
});

describe('sign-in', () => {
  it('ignores letter case and surrounding spaces in the e-mail', async () => {
    const {email, password} = await server.createUser();

    expect((await signIn(` ${email.toUpperCase()} `, password)).status).toBe(200);
  });

  it('checks only 10 of 15 parallel wrong passwords', async () => {
    const {email} = await server.createUser();

    const responses = await Promise.all(Array.from({length: 15}, () => signIn(email, 'wrong123')));

    expect(responses.map(({status}) => status).sort()).toEqual([
      ...Array(10).fill(401),
      ...Array(5).fill(429),
    ]);
  });

  it('accepts a locked address again after 15 minutes', async () => {
    const {email, password} = await server.createUser();
    await Promise.all(Array.from({length: 10}, () => signIn(email, 'wrong123')));

    server.clock.advance(15, 'minutes');

    expect((await signIn(email, password)).status).toBe(200);
  });
});

describe('sessions', () => {
  it('rejects an access token after 15 minutes', async () => {
    const {session} = await server.createUser();

    server.clock.advance(15, 'minutes');

    expect((await server.createClient(session.accessToken).get('/me')).status).toBe(401);
  });

  it('rejects a refresh token after 90 days', async () => {
    const {session} = await server.createUser();

    server.clock.advance(90, 'days');

    expect((await refreshSession(session)).status).toBe(401);
  });

  it('accepts the previous refresh token while the new pair is unused', async () => {
    const {session} = await server.createUser();
    await refreshSession(session);

    expect((await refreshSession(session)).status).toBe(200);
  });

  it('rejects the previous refresh token once the new pair is used', async () => {
    const {session} = await server.createUser();
    const {body: newSession} = await refreshSession(session);
    await server.createClient(newSession.accessToken).get('/me');

    expect((await refreshSession(session)).status).toBe(401);
  });

  it('rejects the access token after sign-out', async () => {
    const {session} = await server.createUser();

    await server.client.post('/auth/signout', {refreshToken: session.refreshToken});

    expect((await server.createClient(session.accessToken).get('/me')).status).toBe(401);
  });
});
