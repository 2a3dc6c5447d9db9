import {
  createActiveSeason,
  createDraftSeason,
  createSeasonClub,
} from '../../../dev/testing/seasonFixtures';
import {setUpTestServer} from '../../../dev/testing/testServer';

const server = setUpTestServer();

describe('POST /groups/:id/seasons', () => {
  let club;

  beforeAll(async () => {
    club = await createSeasonClub(server);
  });

  function postSeason(overrides = {}) {
    return club.ana.post(club.seasonsPath, {...club.input, ...overrides});
  }

  it('creates a draft without fixtures', async () => {
    expect(await postSeason()).toMatchObject({
      status: 201,
      body: {status: 'draft', divisions: [{rank: 1, name: 'Division 1', fixtures: []}]},
    });
  });

  it('keeps an empty division', async () => {
    expect((await postSeason({divisions: [[club.ana.id], []]})).body.divisions).toHaveLength(2);
  });

  it('returns 200 for a repeat of an id', async () => {
    const id = crypto.randomUUID();
    await postSeason({id});

    expect(await postSeason({id})).toMatchObject({status: 200, body: {id}});
  });

  it("returns 422 for the id of another group's season", async () => {
    const {season} = await createDraftSeason(server);

    expect((await postSeason({id: season.id})).status).toBe(422);
  });

  it.each([
    {name: ' '},
    {name: 'Sum\u0000mer'},
    {startsOn: '0000-01-01'},
    {endsOn: '2026-02-30'},
    {endsOn: '2025-12-31'},
    {playersPerDivision: 3},
    {playersPerDivision: 13},
    {winPoints: 1e308},
    {lossPoints: -1},
    {promotionCount: 4},
    {relegationCount: '1'},
    {divisions: []},
    {divisions: Array(11).fill([])},
    {divisions: [['Ana']]},
  ])('returns 422 for %j', async overrides => {
    expect((await postSeason(overrides)).status).toBe(422);
  });

  it('rejects the 51st draft of a group', async () => {
    const {ana, input, seasonsPath} = await createSeasonClub(server);
    await Promise.all(Array.from({length: 50}, () => ana.post(seasonsPath, input)));

    expect((await ana.post(seasonsPath, input)).body.error.code).toBe('draft_limit_reached');
  });

  it('rejects a player in two divisions', async () => {
    const response = await postSeason({divisions: [[club.tom.id], [club.tom.id]]});

    expect(response.body.error.code).toBe('season_player_repeated');
  });

  it('rejects a player who is not a member', async () => {
    const nonMember = await server.createUser();

    const response = await postSeason({divisions: [[nonMember.id]]});

    expect(response.body.error.code).toBe('season_player_not_member');
  });
});

describe('a draft', () => {
  it('takes a new seeding order', async () => {
    const {ana, tom, input, path} = await createDraftSeason(server);

    const {body} = await ana.put(path, {...input, divisions: [[tom.id, ana.id]]});

    const names = body.divisions[0].standings.map(({player}) => player.displayName);
    expect(names).toEqual(['Tom Berg', 'Ana Ribeiro']);
  });

  it('can be deleted', async () => {
    const {ana, path, seasonsPath} = await createDraftSeason(server);

    await ana.delete(path);

    expect((await ana.get(seasonsPath)).body.items).toEqual([]);
  });
});

it.each(['PUT', 'DELETE'])('returns 409 for %s on a started season', async method => {
  const {ana, input, path} = await createActiveSeason(server);

  expect((await ana.sendRequest(method, path, input)).status).toBe(409);
});
