import {randomUUID} from 'node:crypto';
import {
  buildPairings,
  buildSeason,
  closeSeasonSchema,
  findProfileSide,
  getSeeding,
  listUnconfirmedFixtures,
  seasonInputSchema,
  validateSeasonDraft,
  type FixtureRecord,
  type Pairing,
  type Season,
  type SeasonRecord,
} from '@tramline/domain';
import {assertNoViolations, createNotFoundError} from '../../backend/src/http/errors';
import {assertCanClose, assertCanStart} from '../../backend/src/seasons/service';
import {getPlayer} from './accountRoutes';
import {assertAllowed, isActiveMember, requireGroup} from './groupRoutes';
import type {Routes, ServerState} from './types';

type StoredFixture = Pairing & {id: string};
type StoredSeason = Omit<SeasonRecord, 'fixtures'> & {fixtures: StoredFixture[]};

function buildFixtureRecord({matches}: ServerState, fixture: StoredFixture): FixtureRecord {
  const match = [...matches.values()].find(({fixtureId}) => fixtureId === fixture.id);
  return {
    ...fixture,
    walkoverWinnerId: null,
    match: match ? {...match, player1Side: findProfileSide(match, fixture.player1Id)!} : null,
  };
}

/** Closing a season, and the calls that lead up to it. */
export function createSeasonRoutes(state: ServerState): Routes {
  const seasons = new Map<string, StoredSeason>();

  function requireSeason(seasonId: string): StoredSeason {
    const season = seasons.get(seasonId);
    if (!season) {
      throw createNotFoundError('season', seasonId);
    }
    return season;
  }

  function assertOrganiser(groupId: string, profileId: string): void {
    assertAllowed(requireGroup(state, groupId).adminId === profileId, 'an organiser');
  }

  function deriveSeason(season: StoredSeason): Season {
    const fixtures = season.fixtures.map(fixture => buildFixtureRecord(state, fixture));
    return buildSeason({...season, fixtures});
  }

  return {
    'POST /groups/:id/seasons': ({profileId, ids: [groupId], body}) => {
      const input = seasonInputSchema.parse(body);
      const {divisions, ...settings} = input;
      assertOrganiser(groupId, profileId);
      const memberIds = divisions
        .flat()
        .filter(id => isActiveMember(requireGroup(state, groupId), id));
      assertNoViolations(validateSeasonDraft(input, memberIds));

      const entries = divisions.flatMap((playerIds, divisionIndex) =>
        playerIds.map((playerId, index) => ({
          player: getPlayer(state, playerId),
          divisionRank: divisionIndex + 1,
          seed: index + 1,
          isWithdrawn: false,
        })),
      );
      const id = randomUUID();
      const divisionCount = divisions.length;
      seasons.set(id, {
        ...settings,
        id,
        groupId,
        status: 'draft',
        divisionCount,
        entries,
        fixtures: [],
      });
      return {status: 201, body: deriveSeason(requireSeason(id))};
    },

    'GET /seasons/:id': ({profileId, ids: [seasonId]}) => {
      const season = requireSeason(seasonId);
      assertAllowed(isActiveMember(requireGroup(state, season.groupId), profileId), 'a member');
      return {status: 200, body: deriveSeason(season)};
    },

    'POST /seasons/:id/start': ({profileId, ids: [seasonId]}) => {
      const season = requireSeason(seasonId);
      assertOrganiser(season.groupId, profileId);
      if (season.status !== 'active') {
        const draft = deriveSeason(season);
        assertCanStart(
          draft,
          [...seasons.values()].filter(({groupId}) => groupId === draft.groupId),
        );
        season.status = 'active';
        season.fixtures = buildPairings(getSeeding(draft)).map(pairing => ({
          ...pairing,
          id: randomUUID(),
        }));
      }
      return {status: 200, body: deriveSeason(season)};
    },

    'POST /seasons/:id/close': ({profileId, ids: [seasonId], body}) => {
      const request = closeSeasonSchema.parse(body);
      const season = requireSeason(seasonId);
      assertOrganiser(season.groupId, profileId);
      if (season.status !== 'closed') {
        const activeSeason = deriveSeason(season);
        assertCanClose(activeSeason, request);
        for (const {matchId} of listUnconfirmedFixtures(activeSeason)) {
          state.matches.get(matchId!)!.fixtureId = null;
        }
        season.status = 'closed';
      }
      return {status: 200, body: deriveSeason(season)};
    },
  };
}
