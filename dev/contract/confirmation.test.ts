import {describeContract} from '../testing/describeContract';
import {createPendingMatch, parseSets} from '../testing/matchFixtures';

describeContract(server => {
  describe.each([
    ['confirm', 'confirmed'],
    ['dispute', 'disputed'],
  ])('POST /matches/:id/%s', (action, expectedStatus) => {
    it(`makes the match ${expectedStatus}`, async () => {
      const {author, opponent, path} = await createPendingMatch(server);

      await opponent.post(`${path}/${action}`, {version: 1});

      expect((await author.get(path)).body.status).toBe(expectedStatus);
    });

    it('returns 200 for a repeat', async () => {
      const {opponent, path} = await createPendingMatch(server);
      await opponent.post(`${path}/${action}`, {version: 1});

      expect((await opponent.post(`${path}/${action}`, {version: 1})).status).toBe(200);
    });

    it('returns 403 for the author', async () => {
      const {author, path} = await createPendingMatch(server);

      expect((await author.post(`${path}/${action}`, {version: 1})).status).toBe(403);
    });

    it('returns 409 for a version that the author has since edited', async () => {
      const {author, opponent, request, path} = await createPendingMatch(server);
      await author.put(path, {...request, version: 2, sets: parseSets('6-0 6-0')});

      expect((await opponent.post(`${path}/${action}`, {version: 1})).status).toBe(409);
    });
  });

  it.each([
    ['confirm', 'dispute', 'dispute_closed'],
    ['dispute', 'confirm', 'match_disputed'],
  ])('after %s, refuses to %s', async (firstAction, secondAction, expectedCode) => {
    const {opponent, path} = await createPendingMatch(server);
    await opponent.post(`${path}/${firstAction}`, {version: 1});

    const {body} = await opponent.post(`${path}/${secondAction}`, {version: 1});

    expect(body.error.code).toBe(expectedCode);
  });

  it('returns a disputed match to pending when its author edits it', async () => {
    const {author, opponent, request, path} = await createPendingMatch(server);
    await opponent.post(`${path}/dispute`, {version: 1, reason: 'Set 2 was 7–5'});

    const {body} = await author.put(path, {...request, version: 2});

    expect(body).toMatchObject({status: 'pending', disputeReason: null});
  });
});
