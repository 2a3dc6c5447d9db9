import {convertToMatchInput} from '@tramline/domain';
import {buildPlayers, parseSets} from '../../../dev/testing/matchFixtures';
import {listEvents} from '../../../dev/testing/notificationFixtures';
import {createActiveSeason} from '../../../dev/testing/seasonFixtures';
import {setUpTestServer} from '../../../dev/testing/testServer';
import {applyMatchChange} from '../matches/changeService';

const server = setUpTestServer();

function buildEdit(match, overrides = {}) {
  return {...convertToMatchInput(match), version: match.version + 1, ...overrides};
}

describe("a fixture's match", () => {
  it('does not count while it is pending', async () => {
    const {tom, marta, createPendingResult, fetchStanding} = await createActiveSeason(server);

    await createPendingResult(tom, marta);

    expect(await fetchStanding(tom)).toMatchObject({playedCount: 0, points: 0});
  });

  it.each([
    ['tom', 'marta'],
    ['marta', 'tom'],
  ])('counts once it is confirmed, when %s beats %s', async (winnerName, loserName) => {
    const club = await createActiveSeason(server);

    await club.createConfirmedResult(club[winnerName], club[loserName]);

    expect(await club.fetchStanding(club[winnerName])).toMatchObject({
      rank: 1,
      wins: 1,
      points: 3,
      setDifference: 2,
    });
  });

  it('is stored once when both players post it under different ids', async () => {
    const {tom, marta, buildResultRequest} = await createActiveSeason(server);

    const responses = await Promise.all([
      tom.post('/matches', buildResultRequest(tom, marta)),
      marta.post('/matches', buildResultRequest(marta, tom, {sets: parseSets('4-6 4-6')})),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
  });

  it.each([
    ['another opponent', ({tom, paulo}) => ({players: buildPlayers(tom, paulo)})],
    ['a guest', ({tom}) => ({players: buildPlayers(tom, 'Marta Silva')})],
    [
      'doubles',
      ({ana, tom, marta, paulo}) => ({
        format: 'doubles',
        players: buildPlayers(tom, ana, marta, paulo),
      }),
    ],
    ['no group', () => ({groupId: null})],
    ['an unknown fixture', () => ({fixtureId: crypto.randomUUID()})],
  ])('is rejected with %s', async (_description, buildOverrides) => {
    const club = await createActiveSeason(server);
    const request = club.buildResultRequest(club.tom, club.marta, buildOverrides(club));

    const response = await club.tom.post('/matches', request);

    expect(response).toMatchObject({status: 422, body: {error: {code: 'fixture_mismatch'}}});
  });

  it('cannot keep the fixture through an edit that changes the opponent', async () => {
    const {tom, marta, paulo, createPendingResult} = await createActiveSeason(server);
    const match = await createPendingResult(tom, marta);

    const response = await tom.put(
      `/matches/${match.id}`,
      buildEdit(match, {players: buildPlayers(tom, paulo)}),
    );

    expect(response.body.error.code).toBe('fixture_mismatch');
  });

  it('reopens the fixture when it is deleted', async () => {
    const {tom, marta, createConfirmedResult, fetchFixture} = await createActiveSeason(server);
    const match = await createConfirmedResult(tom, marta);

    await tom.delete(`/matches/${match.id}`);

    expect(await fetchFixture(tom, marta)).toMatchObject({status: 'open', matchId: null});
  });

  it('notifies the organisers when it is deleted', async () => {
    const {ana, tom, marta, createPendingResult} = await createActiveSeason(server);
    const match = await createPendingResult(tom, marta);

    await tom.delete(`/matches/${match.id}`);

    expect(await listEvents(ana, 'fixture_')).toMatchObject([{type: 'fixture_result_deleted'}]);
  });

  it('notifies the organisers when it is disputed', async () => {
    const {ana, tom, marta, createPendingResult} = await createActiveSeason(server);
    const match = await createPendingResult(tom, marta);

    await marta.post(`/matches/${match.id}/dispute`, {version: 1});

    expect(await listEvents(ana, 'fixture_')).toMatchObject([{type: 'fixture_result_disputed'}]);
  });

  it('can no longer be disputed once its season closes', async () => {
    const {ana, tom, marta, group, path, buildResultRequest} = await createActiveSeason(server);
    await ana.patch(`/groups/${group.id}`, {requireConfirmation: false});
    const {body: match} = await tom.post('/matches', buildResultRequest(tom, marta));
    await ana.post(`${path}/close`);

    const response = await marta.post(`/matches/${match.id}/dispute`, {version: 1});

    expect(response.body.error.code).toBe('dispute_closed');
  });

  it('stays unlinked when the fixture is reopened during its confirmation', async () => {
    const {ana, tom, marta, createPendingResult} = await createActiveSeason(server);
    const before = await createPendingResult(tom, marta);
    const after = {...before, ...convertToMatchInput(before), status: 'confirmed'};
    await ana.post(`/fixtures/${before.fixtureId}/reopen`);

    await server.database.runTransaction(transaction =>
      applyMatchChange(transaction, {before, after, actorId: marta.id, now: server.clock.getNow()}),
    );

    expect((await tom.get(`/matches/${before.id}`)).body.fixtureId).toBeNull();
  });
});

describe('a closed season', () => {
  let club;
  let match;

  beforeAll(async () => {
    club = await createActiveSeason(server);
    match = await club.createConfirmedResult(club.tom, club.marta);
    await club.ana.post(`${club.path}/close`);
  });

  it.each([
    ['PUT', {sets: parseSets('6-0 6-0')}],
    ['PUT', {fixtureId: null}],
    ['DELETE', {}],
  ])('rejects %s %j on its match', async (method, overrides) => {
    const response = await club.tom.sendRequest(
      method,
      `/matches/${match.id}`,
      buildEdit(match, overrides),
    );

    expect(response).toMatchObject({status: 409, body: {error: {code: 'match_frozen'}}});
  });

  it('takes no result for a fixture that was left open', async () => {
    const response = await club.tom.post('/matches', club.buildResultRequest(club.tom, club.ana));

    expect(response.body.error.code).toBe('fixture_season_closed');
  });

  it('keeps its fixtures from being reopened', async () => {
    const response = await club.ana.post(`/fixtures/${match.fixtureId}/reopen`);

    expect(response.body.error.code).toBe('season_closed');
  });
});
