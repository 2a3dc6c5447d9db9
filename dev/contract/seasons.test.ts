import {describeContract} from '../testing/describeContract';
import {createActiveSeason, createDraftSeason} from '../testing/seasonFixtures';

function listMoves({divisions}) {
  return divisions
    .flatMap(division => division.standings)
    .filter(({movement}) => movement !== 'stay')
    .map(({player, movement}) => [player.displayName, movement]);
}

describeContract(server => {
  describe('POST /seasons/:id/close', () => {
    it('moves the last of division 1 down and the leader of division 2 up', async () => {
      const {ana, nina, iris, path, createConfirmedResult} = await createActiveSeason(server, 2);
      await createConfirmedResult(nina, iris);

      const response = await ana.post(`${path}/close`);

      expect(listMoves(response.body)).toEqual([
        ['Paulo Nunes', 'down'],
        ['Nina Okafor', 'up'],
      ]);
    });

    it('returns the same season for a repeat', async () => {
      const {ana, path} = await createActiveSeason(server);
      const firstResponse = await ana.post(`${path}/close`);

      const response = await ana.post(`${path}/close`);

      expect(response).toEqual({status: 200, body: firstResponse.body});
    });

    it('accepts a request without a body', async () => {
      const {ana, path} = await createActiveSeason(server);

      const response = await ana.sendRequest('POST', `${path}/close`);

      expect(response.body.status).toBe('closed');
    });

    it('returns 409 while a result is unconfirmed', async () => {
      const {ana, tom, path, createPendingResult} = await createActiveSeason(server);
      await createPendingResult(ana, tom);

      const response = await ana.post(`${path}/close`);

      expect(response).toMatchObject({status: 409, body: {error: {code: 'unconfirmed_results'}}});
    });

    it('unlinks an unconfirmed match with excludeUnconfirmed', async () => {
      const {ana, tom, path, createPendingResult} = await createActiveSeason(server);
      const match = await createPendingResult(ana, tom);

      await ana.post(`${path}/close`, {excludeUnconfirmed: true});

      expect((await ana.get(`/matches/${match.id}`)).body.fixtureId).toBeNull();
    });

    it('returns 409 for a draft', async () => {
      const {ana, path} = await createDraftSeason(server);

      expect((await ana.post(`${path}/close`)).status).toBe(409);
    });

    it('returns 403 for a member who is not an organiser', async () => {
      const {tom, path} = await createActiveSeason(server);

      expect((await tom.post(`${path}/close`)).status).toBe(403);
    });

    it('returns 404 for an unknown season', async () => {
      const user = await server.createUser();

      expect((await user.post(`/seasons/${crypto.randomUUID()}/close`)).status).toBe(404);
    });
  });
});
