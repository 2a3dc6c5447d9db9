import {createConfirmedMatch, createTestClub} from '../../../dev/testing/levelFixtures';
import {
  buildPlayers,
  createPendingMatch,
  createTestMatch,
  parseSets,
} from '../../../dev/testing/matchFixtures';
import {setUpTestServer} from '../../../dev/testing/testServer';

const NO_RESULTS = {wins: 0, losses: 0, winRate: null};
const LOSING_SETS = parseSets('4-6 3-6');

const server = setUpTestServer();

async function fetchStatistics(user) {
  return (await user.get('/me/statistics')).body;
}

it('has no rates without matches', async () => {
  expect(await fetchStatistics(await server.createUser())).toMatchObject({
    ...NO_RESULTS,
    streak: null,
    level: 3.5,
    tiebreaks: NO_RESULTS,
    decidingSets: NO_RESULTS,
    levelHistory: [],
    areaToImprove: null,
  });
});

it('does not count a pending match', async () => {
  const {author} = await createPendingMatch(server);

  expect(await fetchStatistics(author)).toMatchObject(NO_RESULTS);
});

it('takes the streak from match order, not from the order of entry', async () => {
  const user = await server.createUser();
  await createTestMatch(user, {playedOn: '2026-03-02'});
  await createTestMatch(user, {playedOn: '2026-03-01', sets: LOSING_SETS});
  await createTestMatch(user, {playedOn: '2026-03-01'});

  expect(await fetchStatistics(user)).toMatchObject({wins: 2, losses: 1, streak: 'W2'});
});

it("counts tiebreaks and deciding sets from the player's own side", async () => {
  const {players} = await createTestClub([3.5, 3.5], server);
  const sets = parseSets('6-7(5-7) 7-6(10-8) 1-0(10-4)');
  await createConfirmedMatch(players, {scoring: 'bo3_mtb', sets});

  expect(await fetchStatistics(players[1])).toMatchObject({
    tiebreaks: {wins: 1, losses: 2, winRate: 33},
    decidingSets: {wins: 0, losses: 1, winRate: 0},
  });
});

it('bands opponents by the levels before the match, and leaves guests out', async () => {
  const {players} = await createTestClub([3.5, 3.8], server);
  await createConfirmedMatch(players);
  await createConfirmedMatch(players, {sets: LOSING_SETS});
  await createTestMatch(players[0]);

  expect((await fetchStatistics(players[0])).opponentBands).toEqual({
    stronger: {wins: 1, losses: 0, winRate: 100},
    similar: {wins: 0, losses: 1, winRate: 0},
    weaker: NO_RESULTS,
  });
});

describe('after a singles win and a doubles loss', () => {
  let statistics;

  beforeAll(async () => {
    const user = await server.createUser();
    await createTestMatch(user, {players: buildPlayers(user, 'joao')});
    const players = buildPlayers(user, 'Leo', 'Duda', 'João');
    await createTestMatch(user, {format: 'doubles', players, sets: LOSING_SETS});
    statistics = await fetchStatistics(user);
  });

  it('splits the rate by format', () => {
    expect(statistics.formats).toMatchObject({singles: {winRate: 100}, doubles: {winRate: 0}});
  });

  it('lists opponents but no partner, most played first, in their latest spelling', () => {
    expect(statistics.headToHeads).toMatchObject([
      {opponent: {displayName: 'João'}, wins: 1, losses: 1},
      {opponent: {displayName: 'Duda'}, wins: 0, losses: 1},
    ]);
  });
});

describe('the summary', () => {
  it('lists the last 5 results, oldest first', async () => {
    const user = await server.createUser();
    for (const letter of 'LWLWWW') {
      await createTestMatch(user, letter === 'L' ? {sets: LOSING_SETS} : {});
    }

    const response = await user.get('/me/statistics/summary');

    expect(response.body.recentResults).toEqual(['win', 'loss', 'win', 'win', 'win']);
  });

  it.each([
    ['2026-05-17', 3.55],
    ['2026-05-16', null],
  ])('starts the 30-day trend after a match on %s at %s', async (playedOn, expectedLevel) => {
    const {players} = await createTestClub([3.5, 3.5], server);
    await createConfirmedMatch(players, {playedOn: '2026-03-01'});
    await createConfirmedMatch(players, {playedOn});

    const response = await players[0].get('/me/statistics/summary');

    expect(response.body.trendStartLevel).toBe(expectedLevel);
  });
});
