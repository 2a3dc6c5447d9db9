import {
  DEFAULT_SEASON_RULES,
  isFixturePlayer,
  listFixturePlayerIds,
  listSeasonFixtures,
  seedByLevel,
  seedByMovement,
  type Fixture,
  type Season,
} from '@tramline/domain';
import type {Context} from '../../backend/src/context';
import {listMembers} from '../../backend/src/groups/membershipService';
import {createDraft} from '../../backend/src/seasons/draftService';
import {recordWalkover} from '../../backend/src/seasons/fixtureService';
import {closeSeason, startSeason} from '../../backend/src/seasons/service';
import type {SeedGroup} from './groups';
import {seedConfirmedMatch, seedMatch} from './matches';
import type {SeedPlayer} from './players';
import {createRandom} from './random';
import {getCurrentDate, rewindContext} from './time';

const DIVISION_COUNT = 3;
const SEASON_DAYS = 89;
const ROUND_DAYS = 10;
const CLOSED_START_DAYS_AGO = 129;
const ACTIVE_START_DAYS_AGO = 38;
const WALKOVER_INTERVAL = 11;
/** By quarter, in the southern hemisphere. */
const SEASON_NAMES = ['Summer', 'Autumn', 'Winter', 'Spring'];

/** The API orders a round's fixtures by profile id, which differs from one seeding to the next. */
function listFixturesByRound(season: Season): Fixture[] {
  return listSeasonFixtures(season).sort(
    (first, second) =>
      first.round - second.round ||
      first.player1.displayName.localeCompare(second.player1.displayName),
  );
}

function listPlayers(club: SeedGroup, fixture: Fixture): SeedPlayer[] {
  return listFixturePlayerIds(fixture).map(id => club.members.find(member => member.id === id)!);
}

async function seedStartedSeason(
  context: Context,
  club: SeedGroup,
  daysAgo: number,
  divisions: string[][],
): Promise<Season> {
  const startContext = rewindContext(context, daysAgo);
  const endContext = rewindContext(context, daysAgo - SEASON_DAYS);
  const end = endContext.clock.getNow();
  const profileId = club.admin.id;
  const {season} = await createDraft(
    startContext,
    {groupId: club.id, profileId},
    {
      ...DEFAULT_SEASON_RULES,
      name: `${SEASON_NAMES[Math.floor(end.getMonth() / 3)]} ${end.getFullYear()}`,
      startsOn: getCurrentDate(startContext),
      endsOn: getCurrentDate(endContext),
      playersPerDivision: 6,
      divisions,
    },
  );
  return startSeason(startContext, {seasonId: season.id, profileId});
}

/** Dates each result by its round, counted from the time on `startContext`'s clock. */
async function seedResults(
  startContext: Context,
  club: SeedGroup,
  fixtures: Fixture[],
): Promise<void> {
  const random = createRandom(fixtures.length);
  for (const [index, fixture] of fixtures.entries()) {
    const roundContext = rewindContext(startContext, -fixture.round * ROUND_DAYS);
    const fixtureId = fixture.id;
    if ((index + 1) % WALKOVER_INTERVAL === 0) {
      const winnerId = fixture.player1.profileId;
      await recordWalkover(roundContext, {fixtureId, profileId: club.admin.id}, {winnerId});
    } else {
      await seedConfirmedMatch(roundContext, random, listPlayers(club, fixture), {
        groupId: club.id,
        fixtureId,
      });
    }
  }
}

/** Plays one season to its close, and half of the next. */
export async function seedSeasons(context: Context, club: SeedGroup): Promise<void> {
  const profileId = club.admin.id;
  const members = await listMembers(context, {groupId: club.id, profileId});
  const players = members.filter(member => club.members.some(({id}) => id === member.profileId));

  const firstSeason = await seedStartedSeason(
    context,
    club,
    CLOSED_START_DAYS_AGO,
    seedByLevel(players, DIVISION_COUNT),
  );
  await seedResults(
    rewindContext(context, CLOSED_START_DAYS_AGO),
    club,
    listFixturesByRound(firstSeason),
  );
  const closingContext = rewindContext(context, CLOSED_START_DAYS_AGO - SEASON_DAYS);
  const closedSeason = await closeSeason(closingContext, {seasonId: firstSeason.id, profileId}, {});

  const divisions = seedByMovement(players, DIVISION_COUNT, closedSeason);
  const fixtures = listFixturesByRound(
    await seedStartedSeason(context, club, ACTIVE_START_DAYS_AGO, divisions),
  );
  const playedFixtures = fixtures.filter(({round}) => round * ROUND_DAYS < ACTIVE_START_DAYS_AGO);
  await seedResults(rewindContext(context, ACTIVE_START_DAYS_AGO), club, playedFixtures);

  // Leaves the test login, as organiser, another player's result to confirm.
  const pendingFixture = fixtures.find(
    fixture => !playedFixtures.includes(fixture) && !isFixturePlayer(fixture, profileId),
  )!;
  await seedMatch(rewindContext(context, 1), createRandom(1), listPlayers(club, pendingFixture), {
    groupId: club.id,
    fixtureId: pendingFixture.id,
  });
}
