import {convertToMatchInput} from '@tramline/domain';
import {
  createClubWithoutConfirmation,
  createConfirmedMatch,
  createTestClub,
  fetchLevels,
} from '../../../dev/testing/levelFixtures';
import {
  buildMatchRequest,
  buildPlayers,
  createPendingMatch,
  createTestMatch,
  parseSets,
} from '../../../dev/testing/matchFixtures';
import {setUpTestServer} from '../../../dev/testing/testServer';
import {confirmOverdueMatches} from '../matches/confirmationService';
import {acquireLevelLock} from './service';

const server = setUpTestServer();

it("returns each player's level change with a confirmed match", async () => {
  const {players} = await createTestClub([3.5, 5], server);

  const match = await createConfirmedMatch(players);

  expect(match.players).toMatchObject([
    {levelBefore: 3.5, levelAfter: 3.5909, levelGap: 1.5, level: 3.5909},
    {levelBefore: 5, levelAfter: 4.9091, levelGap: -1.5, level: 4.9091},
  ]);
});

it('returns the levels of its date with a late entry that is pending', async () => {
  const {players} = await createTestClub([3.5, 3.5], server);
  await createConfirmedMatch(players, {playedOn: '2026-02-01'});
  await createConfirmedMatch(players, {playedOn: '2026-04-01'});

  const match = await createTestMatch(players[0], {
    playedOn: '2026-03-01',
    players: buildPlayers(...players),
  });

  expect(match.players[0]).toMatchObject({levelBefore: 3.55, levelAfter: null, level: 3.5962});
});

it('changes levels when a match auto-confirms', async () => {
  const {author, opponent} = await createPendingMatch(server);
  server.clock.advance(7, 'days');

  await confirmOverdueMatches(server.context);

  expect(await fetchLevels([author, opponent])).toEqual([3.55, 3.45]);
});

it("gives doubles partners their side's change", async () => {
  const {players} = await createTestClub([3, 4, 2, 5], server);

  await createConfirmedMatch(players, {format: 'doubles'});

  expect(await fetchLevels(players)).toEqual([3.05, 4.05, 1.95, 4.95]);
});

it('changes no level when one of four players is a guest', async () => {
  const {players} = await createTestClub([3, 4, 5], server);

  await createConfirmedMatch(players, {
    format: 'doubles',
    players: buildPlayers(...players, 'Duda'),
  });

  expect(await fetchLevels(players)).toEqual([3, 4, 5]);
});

it('changes levels once for 20 parallel posts of one id', async () => {
  const {players, groupId} = await createClubWithoutConfirmation([3.5, 3.5], server);
  const request = buildMatchRequest(players[0], {groupId, players: buildPlayers(...players)});

  await Promise.all(Array.from({length: 20}, () => players[0].post('/matches', request)));

  expect(await fetchLevels(players)).toEqual([3.55, 3.45]);
});

it("hides a former member's level change", async () => {
  const {players, group} = await createTestClub([3.5, 3.5], server);
  const [ana, tom] = players;
  const match = await createConfirmedMatch(players, {groupId: group.id});
  await ana.delete(`/groups/${group.id}/members/${tom.id}`);

  const response = await ana.get(`/matches/${match.id}`);

  expect(response.body.players).toMatchObject([
    {levelBefore: 3.5, levelAfter: 3.55},
    {levelBefore: null, levelAfter: null, levelGap: null},
  ]);
});

it('takes no level lock for an edit that keeps the players, the date and the winner', async () => {
  const {players, groupId} = await createClubWithoutConfirmation([3.5, 3.5], server);
  const match = await createConfirmedMatch(players, {groupId});
  const edit = {...convertToMatchInput(match), version: 2, sets: parseSets('6-0 6-0')};

  const response = await server.database.runTransaction(async transaction => {
    await acquireLevelLock(transaction);
    return players[0].put(`/matches/${match.id}`, edit);
  });

  expect(response.body.players[0].levelAfter).toBe(3.55);
});

describe('after A beats B, B beats C and C beats D', () => {
  let players;
  let firstMatch;

  beforeEach(async () => {
    const club = await createClubWithoutConfirmation([3.5, 3.5, 3.5, 3.5], server);
    players = club.players;
    firstMatch = await createConfirmedMatch(players.slice(0, 2), {groupId: club.groupId});
    await createConfirmedMatch(players.slice(1, 3));
    await createConfirmedMatch(players.slice(2, 4));
  });

  it.each([
    ['an earlier date', {playedOn: '2026-02-01'}, [3.55, 3.5019, 3.5001, 3.448]],
    ['the latest date', {playedOn: '2026-04-01'}, [3.5519, 3.4981, 3.5019, 3.4481]],
    ['the other winner', {sets: parseSets('4-6 3-6')}, [3.45, 3.5981, 3.5037, 3.4482]],
  ])('corrects every level when the first match gets %s', async (_name, edit, expectedLevels) => {
    const input = {...convertToMatchInput(firstMatch), ...edit, version: 2};

    await players[0].put(`/matches/${firstMatch.id}`, input);

    expect(await fetchLevels(players)).toEqual(expectedLevels);
  });

  it('corrects every level when the first match is deleted', async () => {
    await players[0].delete(`/matches/${firstMatch.id}`);

    expect(await fetchLevels(players)).toEqual([3.5, 3.55, 3.5019, 3.4481]);
  });

  it('corrects every level when the first match is disputed', async () => {
    await players[1].post(`/matches/${firstMatch.id}/dispute`, {version: 1});

    expect(await fetchLevels(players)).toEqual([3.5, 3.55, 3.5019, 3.4481]);
  });
});
