import {isDeepStrictEqual} from 'node:util';
import {
  compareNewestFirst,
  getOppositeSide,
  getSidePlayers,
  isRatedMatch,
  listProfileIds,
  type Match,
  type MatchOrderKey,
  type MatchPlayer,
  type MatchPlayerInput,
  type Side,
} from '@tramline/domain';
import type {Queryable} from '../database/database';
import {acquireLock} from '../database/locks';
import type {MatchChange} from '../matches/matchChange';
import type {MatchRecord} from '../matches/writeQueries';
import {deleteLevelChanges, insertLevelChanges} from './queries';
import {replayMatches} from './replayService';

/** All that levels depend on in a match. */
interface RatingInput {
  playedOn: string;
  winnerIds: string[];
  loserIds: string[];
}

function getRatingInput(match: Match | MatchRecord | null): RatingInput | null {
  if (!match || !isRatedMatch(match)) {
    return null;
  }
  const listSideIds = (side: Side): string[] =>
    listProfileIds(getSidePlayers<MatchPlayer | MatchPlayerInput>(match.players, side)).sort();
  return {
    playedOn: match.playedOn,
    winnerIds: listSideIds(match.winnerSide),
    loserIds: listSideIds(getOppositeSide(match.winnerSide)),
  };
}

function affectsLevels({before, after}: MatchChange): boolean {
  return !isDeepStrictEqual(getRatingInput(before), getRatingInput(after));
}

/** One lock covers every level, because a replay cannot know beforehand whom it will reach. */
export function acquireLevelLock(transaction: Queryable): Promise<void> {
  return acquireLock(transaction, 'levels');
}

/** The match's rows must be stored: call this after they are written, or before they are deleted. */
export async function replayLevels(transaction: Queryable, change: MatchChange): Promise<void> {
  if (!affectsLevels(change)) {
    return;
  }
  await acquireLevelLock(transaction);
  const {before, after} = change;
  const orderKeys: MatchOrderKey[] = [];
  const profileIds: string[] = [];
  if (before && isRatedMatch(before)) {
    await deleteLevelChanges(transaction, before.id);
    orderKeys.push(before);
    profileIds.push(...listProfileIds(before.players));
  }
  if (after && isRatedMatch(after)) {
    orderKeys.push(await insertLevelChanges(transaction, after.id));
    profileIds.push(...listProfileIds(after.players));
  }
  const start = orderKeys.sort(compareNewestFirst).at(-1)!;
  await replayMatches(transaction, {start, profileIds, groupId: (after ?? before)!.groupId});
}
