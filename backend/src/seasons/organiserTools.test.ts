import {requireSuccess} from '../../../dev/testing/apiClient';
import {listEvents} from '../../../dev/testing/notificationFixtures';
import {createActiveSeason} from '../../../dev/testing/seasonFixtures';
import {setUpTestServer} from '../../../dev/testing/testServer';

const server = setUpTestServer();

let club;
let tom;
let marta;

beforeEach(async () => {
  club = await createActiveSeason(server);
  ({tom, marta} = club);
});

/** Acts on the fixture between Tom and Marta. */
function postFixtureAction(action: string, body = {}) {
  return club.ana.post(`/fixtures/${club.findFixtureId(tom, marta)}/${action}`, body);
}

function withdrawPlayer(player) {
  return club.ana.post(`${club.path}/players/${player.id}/withdraw`);
}

describe('a walkover', () => {
  beforeEach(() => postFixtureAction('walkover', {winnerId: tom.id}));

  it('gives the present player walkoverPoints', async () => {
    expect(await club.fetchStanding(tom)).toMatchObject({playedCount: 1, wins: 1, points: 2});
  });

  it('notifies the absent player', async () => {
    expect(await listEvents(marta, 'walkover_')).toMatchObject([{type: 'walkover_lost'}]);
  });

  it.each([
    ['tom', 200],
    ['marta', 409],
    ['paulo', 422],
  ])('answers a second one for %s with %i', async (name, expectedStatus) => {
    const response = await postFixtureAction('walkover', {winnerId: club[name].id});

    expect(response.status).toBe(expectedStatus);
  });

  it('takes the fixture from a later match', async () => {
    const response = await marta.post('/matches', club.buildResultRequest(marta, tom));

    expect(response.body.error.code).toBe('fixture_taken');
  });

  it('is undone by reopening the fixture', async () => {
    await postFixtureAction('reopen');

    expect((await club.fetchFixture(tom, marta)).status).toBe('open');
  });
});

it('accepts one of a walkover and a match that arrive in parallel', async () => {
  const responses = await Promise.all([
    postFixtureAction('walkover', {winnerId: tom.id}),
    marta.post('/matches', club.buildResultRequest(marta, tom)),
  ]);

  expect(responses.filter(response => response.status === 409)).toHaveLength(1);
});

describe('reopening a played fixture', () => {
  let match;

  beforeEach(async () => {
    match = await club.createConfirmedResult(tom, marta);
    await postFixtureAction('reopen');
  });

  it('keeps the match without its fixture', async () => {
    const {body} = await tom.get(`/matches/${match.id}`);

    expect(body).toMatchObject({status: 'confirmed', fixtureId: null});
  });

  it('notifies the players', async () => {
    expect(await listEvents(marta, 'fixture_')).toMatchObject([{type: 'fixture_reopened'}]);
  });
});

describe('withdrawing a player', () => {
  let match;

  beforeEach(async () => {
    match = await club.createConfirmedResult(tom, marta);
    await withdrawPlayer(tom);
  });

  it('ranks them last, with their played result and a loss for each open fixture', async () => {
    expect(await club.fetchStanding(tom)).toMatchObject({rank: 4, wins: 1, losses: 2, points: 3});
  });

  it('notifies each opponent once, also when repeated', async () => {
    await withdrawPlayer(tom);

    expect(await listEvents(club.paulo, 'walkover_')).toMatchObject([{type: 'walkover_won'}]);
  });

  it('turns a fixture into a walkover when its match is deleted later', async () => {
    await tom.delete(`/matches/${match.id}`);

    expect(await club.fetchFixture(tom, marta)).toMatchObject({
      status: 'walkover',
      winnerId: marta.id,
    });
  });

  it('keeps their walkovers from being reopened', async () => {
    const response = await club.ana.post(`/fixtures/${club.findFixtureId(tom, club.paulo)}/reopen`);

    expect(response.body.error.code).toBe('fixture_player_withdrawn');
  });
});

describe('leaving the group', () => {
  function leaveGroup(player) {
    return requireSuccess(player.delete(`/groups/${club.group.id}/members/${player.id}`));
  }

  it('keeps the played results', async () => {
    await club.createConfirmedResult(tom, marta);

    await leaveGroup(tom);

    expect(await club.fetchFixture(tom, marta)).toMatchObject({status: 'played', winnerId: tom.id});
  });

  it('withdraws the player, who then shows as a name only', async () => {
    await leaveGroup(tom);

    expect(await club.fetchStanding(tom)).toMatchObject({
      isWithdrawn: true,
      player: {displayName: 'Tom Berg', level: null},
    });
  });

  it('removes the player from a draft', async () => {
    const {body: draft} = await club.ana.post(club.seasonsPath, club.input);

    await leaveGroup(tom);

    const {body} = await club.ana.get(`/seasons/${draft.id}`);
    expect(body.divisions[0].standings).toHaveLength(3);
  });

  it("leaves a closed season's standings unchanged", async () => {
    await club.createConfirmedResult(tom, marta);
    await club.ana.post(`${club.path}/close`);

    await leaveGroup(tom);

    expect(await club.fetchStanding(tom)).toMatchObject({rank: 1, losses: 0, isWithdrawn: false});
  });
});
