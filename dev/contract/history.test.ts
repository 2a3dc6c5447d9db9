import {describeContract} from '../testing/describeContract';
import {createTestGroup} from '../testing/groupFixtures';
import {buildPlayers, createTestMatch, parseSets} from '../testing/matchFixtures';

const LOSING_SETS = parseSets('4-6 3-6');

describeContract(server => {
  it('lists each of 50 matches of one date once, newest first, in pages of 7', async () => {
    const author = await server.createUser();
    const expectedIds = [];
    while (expectedIds.length < 50) {
      expectedIds.unshift((await createTestMatch(author)).id);
    }

    const listedIds = [];
    for (let cursor = ''; cursor !== null;) {
      const {body} = await author.get(`/matches?limit=7&cursor=${cursor}`);
      listedIds.push(...body.items.map(match => match.id));
      cursor = body.nextCursor;
    }

    expect(listedIds).toEqual(expectedIds);
  });

  it.each(['cursor=broken', 'limit=101', 'format=triples', 'groupId=7'])(
    'returns 422 for %s',
    async query => {
      expect((await (await server.createUser()).get(`/matches?${query}`)).status).toBe(422);
    },
  );

  describe('filters', () => {
    let author;
    let group;

    beforeAll(async () => {
      author = await server.createUser();
      const member = await server.createUser({displayName: 'João Prado'});
      group = await createTestGroup(author, [member]);
      for (const overrides of [
        {playedOn: '2026-03-04', players: buildPlayers(author, member), groupId: group.id},
        {playedOn: '2026-03-01', players: buildPlayers(author, 'Zoë 100%')},
        {playedOn: '2026-03-03', players: buildPlayers(author, member), sets: LOSING_SETS},
        {
          playedOn: '2026-03-02',
          format: 'doubles',
          players: buildPlayers(author, member, 'Leo', 'Iris'),
          groupId: group.id,
          sets: LOSING_SETS,
        },
      ]) {
        await createTestMatch(author, overrides);
      }
    });

    it.each([
      ['', [4, 3, 2, 1]],
      ['format=doubles', [2]],
      ['result=win', [4, 1]],
      ['groupId=GROUP_ID', [4, 2]],
      ['groupId=none', [3, 1]],
      ['format=singles&result=loss&groupId=none', [3]],
      ['format=doubles&result=win', []],
      ['search=%20JOAO%20%20pra', [4, 3, 2]],
      ['search=zoe', [1]],
      ['search=%25', [1]],
      ['search=ribeiro', []],
    ])('lists and counts ?%s', async (query, expectedDays) => {
      const {body} = await author.get(`/matches?${query.replace('GROUP_ID', group.id)}`);

      expect(body.items.map(match => Number(match.playedOn.slice(-2)))).toEqual(expectedDays);
      expect(body.totalCount).toBe(expectedDays.length);
    });
  });
});
