import {describeContract} from '../testing/describeContract';
import {
  buildMatchRequest,
  buildPlayers,
  createPendingMatch,
  parseSets,
} from '../testing/matchFixtures';

describeContract(server => {
  describe('POST /matches', () => {
    it.each([
      ['6-4 7-6(7-5)', null, 1],
      ['7-6(7-5) 6-7(8-10) 3-6', null, 2],
      ['6-2 3-1', 1, 2],
    ])('gives %s with retiredSide %s to side %i', async (score, retiredSide, winnerSide) => {
      const author = await server.createUser();

      const response = await author.post(
        '/matches',
        buildMatchRequest(author, {sets: parseSets(score), retiredSide}),
      );

      expect(response).toMatchObject({status: 201, body: {winnerSide, sets: parseSets(score)}});
    });

    it.each([
      ['a set of 6–5', 'sets.0', () => ({sets: parseSets('6-5 6-3')})],
      ['7–6 with a 5–7 tiebreak', 'sets.1', () => ({sets: parseSets('6-4 7-6(5-7)')})],
      ['a set after the deciding one', 'sets.2', () => ({sets: parseSets('6-4 6-3 6-0')})],
      ['one profile on both sides', 'players', author => ({players: buildPlayers(author, author)})],
      [
        'doubles with three players',
        'players',
        author => ({format: 'doubles', players: buildPlayers(author, 'Leo', 'Tom')}),
      ],
      ['an author who is not playing', 'players', () => ({players: buildPlayers('Leo', 'Tom')})],
      [
        'a NUL character in a guest name',
        'players.1.guestName',
        author => ({players: buildPlayers(author, 'To\0m')}),
      ],
      ['30 February', 'playedOn', () => ({playedOn: '2026-02-30'})],
      ['a date in the future', 'playedOn', () => ({playedOn: '2999-01-01'})],
    ])('rejects %s with a 422 that names %s', async (_title, expectedField, buildOverrides) => {
      const author = await server.createUser();

      const {status, body} = await author.post(
        '/matches',
        buildMatchRequest(author, buildOverrides(author)),
      );

      expect([status, Object.keys(body.error.fieldErrors)]).toEqual([422, [expectedField]]);
    });

    it('leaves a match between members pending', async () => {
      expect((await createPendingMatch(server)).match.status).toBe('pending');
    });

    it("answers the author's repeat with the stored match, unchanged", async () => {
      const {author, request, match} = await createPendingMatch(server);

      const response = await author.post('/matches', {...request, sets: parseSets('6-0 6-0')});

      expect(response).toEqual({status: 200, body: match});
    });

    it("returns 409 for another author's id", async () => {
      const {opponent, request} = await createPendingMatch(server);

      expect(await opponent.post('/matches', request)).toMatchObject({
        status: 409,
        body: {error: {code: 'match_id_taken'}},
      });
    });

    it('returns 403 for a group that the author is not in', async () => {
      const {request} = await createPendingMatch(server);
      const nonMember = await server.createUser();

      const response = await nonMember.post(
        '/matches',
        buildMatchRequest(nonMember, {groupId: request.groupId}),
      );

      expect(response.status).toBe(403);
    });

    it('rejects an opponent who shares no group with the author', async () => {
      const [author, nonMember] = [await server.createUser(), await server.createUser()];

      const {body} = await author.post(
        '/matches',
        buildMatchRequest(author, {players: buildPlayers(author, nonMember)}),
      );

      expect(body.error.code).toBe('player_not_member');
    });

    it('reports the same result, entered from the other side, as a possible duplicate', async () => {
      const {author, opponent, match} = await createPendingMatch(server);
      const request = buildMatchRequest(opponent, {
        players: buildPlayers(opponent, author),
        sets: parseSets('4-6 3-6'),
      });

      const {body} = await opponent.post('/matches', request);

      expect(body.error).toMatchObject({code: 'possible_duplicate', duplicateMatchId: match.id});
    });

    it('stores a possible duplicate with allowDuplicate', async () => {
      const {opponent, request} = await createPendingMatch(server);

      const response = await opponent.post('/matches', {
        ...request,
        id: crypto.randomUUID(),
        allowDuplicate: true,
      });

      expect(response.status).toBe(201);
    });
  });

  describe('PUT /matches/:id', () => {
    it.each([
      ['a higher version', 7, '0-6 0-6', 200],
      ['a repeat of the applied edit', 3, '6-1 6-1', 200],
      ['another score under the applied version', 3, '0-6 0-6', 409],
      ['a lower version', 2, '6-1 6-1', 409],
    ])('answers %s', async (_title, version, score, expectedStatus) => {
      const {author, request, path} = await createPendingMatch(server);
      await author.put(path, {...request, version: 3, sets: parseSets('6-1 6-1')});

      const response = await author.put(path, {...request, version, sets: parseSets(score)});

      expect(response.status).toBe(expectedStatus);
    });

    it('computes the winner again', async () => {
      const {author, request, path} = await createPendingMatch(server);

      await author.put(path, {...request, version: 2, sets: parseSets('4-6 3-6')});

      expect((await author.get(path)).body).toMatchObject({version: 2, winnerSide: 2});
    });
  });

  it.each(['PUT', 'DELETE'])("returns 403 for an opponent's %s", async method => {
    const {opponent, request, path} = await createPendingMatch(server);

    expect((await opponent.sendRequest(method, path, {...request, version: 2})).status).toBe(403);
  });

  it('returns 403 when a non-member reads a match', async () => {
    const {path} = await createPendingMatch(server);

    expect((await (await server.createUser()).get(path)).status).toBe(403);
  });

  describe('DELETE /matches/:id', () => {
    it('returns 204 for an unknown id', async () => {
      const author = await server.createUser();

      expect((await author.delete(`/matches/${crypto.randomUUID()}`)).status).toBe(204);
    });

    it('keeps the match deleted after a late retry of its post', async () => {
      const {author, request, path} = await createPendingMatch(server);
      await author.delete(path);

      const response = await author.post('/matches', request);

      expect(response.status).toBe(410);
      expect((await author.get('/matches')).body.items).toEqual([]);
    });
  });
});
