import {describeContract} from '../testing/describeContract';
import {createPendingMatch, parseSets} from '../testing/matchFixtures';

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

  it.each([
    [{password: 'forehand1'}, 204],
    [{password: 'backhand2'}, 422],
    [undefined, 422],
  ])('answers DELETE /me with the body %j with %i', async (body, expectedStatus) => {
    const user = await server.createUser();

    expect((await user.delete('/me', body)).status).toBe(expectedStatus);
  });

  it.each([
    ['/auth/signin', 401],
    ['/auth/refresh', 401],
    ['/auth/signup', 201],
  ])('answers %s for a deleted account with %i', async (path, expectedStatus) => {
    const user = await server.createUser();
    const {email, password, session} = user;
    await user.delete('/me', {password});

    const response = await server.createClient().post(path, {email, password, ...session});

    expect(response.status).toBe(expectedStatus);
  });

  it("keeps a deleted player's match, without the name, for the opponent", async () => {
    const {author, opponent, path} = await createPendingMatch(server);

    await author.delete('/me', {password: author.password});

    expect((await opponent.get(path)).body).toMatchObject({
      players: [{displayName: 'Deleted player', level: null}, {displayName: 'Tom Berg'}],
      sets: parseSets('6-4 6-3'),
    });
  });
});
