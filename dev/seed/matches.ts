import {randomUUID} from 'node:crypto';
import {createMatchSchema, type Match, type MatchInput, type Scoring} from '@tramline/domain';
import type {Context} from '../../backend/src/context';
import {confirmMatch} from '../../backend/src/matches/confirmationService';
import {createMatch} from '../../backend/src/matches/service';
import type {SeedGroup} from './groups';
import type {SeedPlayer} from './players';
import {createRandom, generateSets, pickDistinctItems, pickItem, type Random} from './random';
import {getCurrentDate, rewindContext} from './time';

const HISTORY_DAYS = 365;
const ADMIN_MATCH_INTERVAL_DAYS = 10;
const GUEST_MATCH_INTERVAL_DAYS = 45;
const WEIGHTED_SCORINGS: Scoring[] = ['bo3', 'bo3', 'bo3', 'bo3', 'bo3_mtb', 'bo3_mtb', 'pro8'];
const GUEST_NAMES = ['Rafa Moreira', 'Clara Weiss', 'Duda'];

/** The first of `players` logs a match dated by the context's clock. The first half is side 1. */
export async function seedMatch(
  context: Context,
  random: Random,
  players: SeedPlayer[],
  overrides: Partial<MatchInput>,
): Promise<Match> {
  const author = players[0]!;
  const scoring = pickItem(random, WEIGHTED_SCORINGS);
  const levelAdvantage = author.startingLevel - players.at(-1)!.startingLevel;
  const request = createMatchSchema.parse({
    id: randomUUID(),
    format: players.length === 4 ? 'doubles' : 'singles',
    scoring,
    playedOn: getCurrentDate(context),
    players: players.map(({id}, index) => ({
      side: index < players.length / 2 ? 1 : 2,
      profileId: id,
    })),
    // Winners log more results than losers do.
    sets: generateSets(random, scoring, 0.68 + levelAdvantage / 5),
    ...overrides,
  });
  const {match} = await createMatch(context, author.id, request);
  return match;
}

/** Like `seedMatch`, and the last of `players` confirms the result. */
export async function seedConfirmedMatch(
  context: Context,
  random: Random,
  players: SeedPlayer[],
  overrides: Partial<MatchInput>,
): Promise<Match> {
  const match = await seedMatch(context, random, players, overrides);
  return confirmMatch(context, {matchId: match.id, profileId: players.at(-1)!.id}, match);
}

function seedGuestMatch(context: Context, random: Random, author: SeedPlayer): Promise<Match> {
  const players: MatchInput['players'] = [
    {side: 1, profileId: author.id},
    {side: 2, guestName: pickItem(random, GUEST_NAMES)},
  ];
  return seedMatch(context, random, [author], {players});
}

/** Logs one match a day for a year: doubles on Sundays, singles at the club on other days. */
export async function seedMatchHistory(
  context: Context,
  club: SeedGroup,
  doublesGroup: SeedGroup,
): Promise<void> {
  const random = createRandom(2_027);
  for (let daysAgo = HISTORY_DAYS; daysAgo > 0; daysAgo--) {
    const dayContext = rewindContext(context, daysAgo);
    const isSunday = dayContext.clock.getNow().getDay() === 0;
    const group = isSunday ? doublesGroup : club;
    const requiredPlayers = daysAgo % ADMIN_MATCH_INTERVAL_DAYS === 3 ? [club.admin] : [];
    const players = pickDistinctItems(random, group.members, isSunday ? 4 : 2, requiredPlayers);
    await seedConfirmedMatch(dayContext, random, players, {groupId: group.id});
    if (daysAgo % GUEST_MATCH_INTERVAL_DAYS === 9) {
      await seedGuestMatch(dayContext, random, club.admin);
    }
  }
  // Leaves the test login a result to confirm.
  await seedMatch(rewindContext(context, 1), random, [club.members[1]!, club.admin], {
    groupId: club.id,
  });
}
