import type {Match} from '@tramline/domain';
import type {Queryable} from '../database/database';
import {acquireLock} from '../database/locks';
import {createNotFoundError, HttpError} from '../http/errors';
import {findMatchById, isMatchDeleted} from './queries';

export interface MatchCaller {
  matchId: string;
  profileId: string;
}

/** Every write to a match takes this lock first. A row lock would not cover a match not yet stored. */
export function lockMatch(transaction: Queryable, matchId: string): Promise<void> {
  return acquireLock(transaction, `match:${matchId}`);
}

export async function assertNotDeleted(database: Queryable, matchId: string): Promise<void> {
  if (await isMatchDeleted(database, matchId)) {
    throw new HttpError(410, 'match_deleted', `match ${matchId} was deleted`);
  }
}

export async function requireMatch(database: Queryable, matchId: string): Promise<Match> {
  const match = await findMatchById(database, matchId);
  if (!match) {
    await assertNotDeleted(database, matchId);
    throw createNotFoundError('match', matchId);
  }
  return match;
}

export function assertAuthor(match: Match, profileId: string): void {
  if (match.createdBy !== profileId) {
    throw new HttpError(403, 'forbidden', `caller is not the author of match ${match.id}`);
  }
}
