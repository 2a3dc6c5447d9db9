import {isFixturePlayer, listSeasonFixtures, type Season} from '@tramline/domain';
import {requireSuccess} from './apiClient';
import {createGroupWithPlayers} from './groupFixtures';
import {buildMatchRequest, buildPlayers, confirmTestMatch, createTestMatch} from './matchFixtures';
import {createTestUser, type TestUser} from './testUser';

const PLAYER_NAMES = [
  'Ana Ribeiro',
  'Tom Berg',
  'Marta Silva',
  'Paulo Nunes',
  'Iris Chen',
  'Leo Costa',
  'Nina Okafor',
  'Eva Lind',
];

/** Creates four players for each division, strongest first. The first, Ana, is the group's admin. */
export async function createSeasonClub(server = {createUser: createTestUser}, divisionCount = 1) {
  const profiles = PLAYER_NAMES.slice(0, divisionCount * 4).map((displayName, index) => ({
    displayName,
    startingLevel: (50 - index * 3) / 10,
  }));
  const {players, group} = await createGroupWithPlayers(profiles, server);
  const [ana, tom, marta, paulo, iris, leo, nina, eva] = players;
  const input = {
    name: 'Summer',
    startsOn: '2026-01-01',
    endsOn: '2026-08-31',
    playersPerDivision: 4,
    winPoints: 3,
    lossPoints: 1,
    walkoverPoints: 2,
    promotionCount: 1,
    relegationCount: 1,
    divisions: Array.from({length: divisionCount}, (_, index) =>
      players.slice(index * 4, index * 4 + 4).map(player => player.id),
    ),
  };
  const seasonsPath = `/groups/${group.id}/seasons`;
  return {ana, tom, marta, paulo, iris, leo, nina, eva, group, input, seasonsPath};
}

/** Returns functions that enter the results of a started season. */
export function createResultHelpers(season: Season) {
  function findFixtureId(first: TestUser, second: TestUser) {
    return listSeasonFixtures(season).find(
      fixture => isFixturePlayer(fixture, first.id) && isFixturePlayer(fixture, second.id),
    ).id;
  }

  /** `winner` logs a 6–4, 6–3 win. */
  function buildResultRequest(winner: TestUser, loser: TestUser, overrides = {}) {
    return buildMatchRequest(winner, {
      groupId: season.groupId,
      fixtureId: findFixtureId(winner, loser),
      players: buildPlayers(winner, loser),
      ...overrides,
    });
  }

  function createPendingResult(winner: TestUser, loser: TestUser) {
    return createTestMatch(winner, buildResultRequest(winner, loser));
  }

  async function createConfirmedResult(winner: TestUser, loser: TestUser) {
    return confirmTestMatch(loser, await createPendingResult(winner, loser));
  }

  return {findFixtureId, buildResultRequest, createPendingResult, createConfirmedResult};
}

export async function createDraftSeason(...clubArguments: Parameters<typeof createSeasonClub>) {
  const club = await createSeasonClub(...clubArguments);
  const season = await requireSuccess(club.ana.post(club.seasonsPath, club.input));
  return {...club, season, path: `/seasons/${season.id}`};
}

export async function createActiveSeason(...clubArguments: Parameters<typeof createSeasonClub>) {
  const draft = await createDraftSeason(...clubArguments);
  const season = await requireSuccess(draft.ana.post(`${draft.path}/start`));
  const helpers = createResultHelpers(season);
  const fetchSeason = () => requireSuccess(draft.ana.get(draft.path));

  return {
    ...draft,
    ...helpers,
    season,
    async fetchFixture(first: TestUser, second: TestUser) {
      const fixtureId = helpers.findFixtureId(first, second);
      return listSeasonFixtures(await fetchSeason()).find(({id}) => id === fixtureId);
    },
    async fetchStanding(user: TestUser) {
      const {divisions} = await fetchSeason();
      return divisions
        .flatMap(division => division.standings)
        .find(({player}) => player.profileId === user.id);
    },
  };
}
