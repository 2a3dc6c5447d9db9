import {listEvents} from '../../../dev/testing/notificationFixtures';
import {createActiveSeason, createDraftSeason} from '../../../dev/testing/seasonFixtures';
import {setUpTestServer} from '../../../dev/testing/testServer';
import {findCurrentDivision} from './playerQueries';

const server = setUpTestServer();

describe('starting a season', () => {
  it('creates six fixtures for four players, also when repeated', async () => {
    const {ana, path} = await createActiveSeason(server);

    const {body} = await ana.post(`${path}/start`);

    expect(body.divisions[0].fixtures).toHaveLength(6);
  });

  it('tells each player their division', async () => {
    const {iris} = await createActiveSeason(server, 2);

    expect(await listEvents(iris, 'season_')).toMatchObject([
      {type: 'season_started', divisionRank: 2},
    ]);
  });

  it('returns 422 for a division of three', async () => {
    const {ana, input, path} = await createDraftSeason(server);
    await ana.put(path, {...input, divisions: [input.divisions[0].slice(1)]});

    const response = await ana.post(`${path}/start`);

    expect(response).toMatchObject({status: 422, body: {error: {code: 'division_too_small'}}});
  });

  it('starts one of two drafts that are started in parallel', async () => {
    const {ana, input, path, seasonsPath} = await createDraftSeason(server);
    const {body: otherDraft} = await ana.post(seasonsPath, input);

    const responses = await Promise.all([
      ana.post(`${path}/start`),
      ana.post(`/seasons/${otherDraft.id}/start`),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  });
});

describe('changing the end date', () => {
  it('stores the date', async () => {
    const {ana, path} = await createActiveSeason(server);

    expect((await ana.patch(path, {endsOn: '2026-09-30'})).body.endsOn).toBe('2026-09-30');
  });

  it('returns 422 for a date before the start', async () => {
    const {ana, path} = await createActiveSeason(server);

    expect((await ana.patch(path, {endsOn: '2025-12-31'})).status).toBe(422);
  });
});

describe('after two parallel closes', () => {
  let club;

  beforeAll(async () => {
    club = await createActiveSeason(server, 2);
    await Promise.all([club.ana.post(`${club.path}/close`), club.ana.post(`${club.path}/close`)]);
  });

  it.each([
    ['ana', 1],
    ['paulo', 2],
    ['iris', 1],
    ['eva', 2],
  ])('%s is in division %i', async (name, expectedRank) => {
    const member = {groupId: club.group.id, profileId: club[name].id};

    expect((await findCurrentDivision(server.database, member)).rank).toBe(expectedRank);
  });

  it('a player is notified of their movement once', async () => {
    expect(await listEvents(club.iris, 'season_closed')).toMatchObject([{movement: 'up'}]);
  });

  it.each(['/me/fixtures', '/me/divisions'])('%s is empty', async path => {
    expect((await club.ana.get(path)).body.items).toEqual([]);
  });

  it('the season cannot start again', async () => {
    expect((await club.ana.post(`${club.path}/start`)).body.error.code).toBe('season_closed');
  });
});

describe("a player's own view", () => {
  it('lists the open fixtures in order of play', async () => {
    const {ana, marta, createPendingResult} = await createActiveSeason(server);
    await createPendingResult(marta, ana);

    const {body} = await ana.get('/me/fixtures');

    expect(body.items.map(({opponent}) => opponent.displayName)).toEqual([
      'Paulo Nunes',
      'Tom Berg',
    ]);
  });

  it('has their rank in their division', async () => {
    const {tom, marta, createConfirmedResult} = await createActiveSeason(server);
    await createConfirmedResult(marta, tom);

    const {body} = await tom.get('/me/divisions');

    expect(body.items).toMatchObject([{seasonName: 'Summer', rank: 1, standingRank: 2}]);
  });
});

describe('access', () => {
  let club;

  beforeAll(async () => {
    club = await createActiveSeason(server);
  });

  function buildPath(pattern: string) {
    return pattern
      .replace(':groupId', club.group.id)
      .replace(':seasonId', club.season.id)
      .replace(':fixtureId', club.findFixtureId(club.ana, club.tom))
      .replace(':profileId', club.marta.id);
  }

  it.each([
    ['POST', '/groups/:groupId/seasons'],
    ['PUT', '/seasons/:seasonId'],
    ['PATCH', '/seasons/:seasonId'],
    ['DELETE', '/seasons/:seasonId'],
    ['POST', '/seasons/:seasonId/start'],
    ['POST', '/seasons/:seasonId/players/:profileId/withdraw'],
    ['POST', '/fixtures/:fixtureId/walkover'],
    ['POST', '/fixtures/:fixtureId/reopen'],
  ])('%s %s returns 403 without manage_barrage', async (method, pattern) => {
    const body = {...club.input, winnerId: club.tom.id};

    expect((await club.tom.sendRequest(method, buildPath(pattern), body)).status).toBe(403);
  });

  it.each(['/groups/:groupId/seasons', '/seasons/:seasonId', '/fixtures/:fixtureId'])(
    'GET %s returns 403 for a non-member',
    async pattern => {
      const nonMember = await server.createUser();

      expect((await nonMember.get(buildPath(pattern))).status).toBe(403);
    },
  );
});
