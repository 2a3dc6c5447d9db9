import {describeContract} from '../testing/describeContract';

describeContract(server => {
  it('starts a new account without a name, at level 3.5', async () => {
    const credentials = {email: `${crypto.randomUUID()}@example.com`, password: 'forehand1'};
    const {body: session} = await server.createClient().post('/auth/signup', credentials);

    const {body} = await server.createClient(session.accessToken).get('/me');

    expect(body).toMatchObject({email: credentials.email, displayName: null, level: 3.5});
  });

  it.each([
    ['/auth/signup', {}, 409],
    ['/auth/signup', {email: 'not an address'}, 422],
    ['/auth/signup', {email: 'new@example.com', password: 'no digits'}, 422],
    ['/auth/signin', {}, 200],
    ['/auth/signin', {password: 'backhand2'}, 401],
  ])(
    "answers %s with a user's credentials changed by %j with %i",
    async (path, changes, expectedStatus) => {
      const {email, password} = await server.createUser();

      const response = await server.createClient().post(path, {email, password, ...changes});

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('exchanges a refresh token for a working access token', async () => {
    const {id, session} = await server.createUser();

    const {body} = await server.createClient().post('/auth/refresh', session);

    expect((await server.createClient(body.accessToken).get('/me')).body.id).toBe(id);
  });

  it('returns 401 for an unknown access token', async () => {
    expect((await server.createClient('unknown').get('/me')).status).toBe(401);
  });
});
