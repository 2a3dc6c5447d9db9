import {MAX_PAGE_SIZE, type Match} from '@tramline/domain';
import type {Queryable} from '../database/database';
import {MATCH_COLUMNS_SQL} from './queries';

/** Returns the pending matches that the other side logged, in the order in which they auto-confirm. */
export function findMatchesToConfirm(database: Queryable, profileId: string): Promise<Match[]> {
  return database.query<Match>(
    `SELECT ${MATCH_COLUMNS_SQL} FROM matches
     WHERE status = 'pending' AND id IN (
       SELECT match_id FROM match_players
       WHERE profile_id = $1 AND NOT is_confirmed
     ) AND EXISTS (
       SELECT FROM match_players
       WHERE match_id = matches.id AND profile_id = $1
         AND created_by::text IN (opponent1_key, opponent2_key)
     )
     ORDER BY review_ends_at, arrival_order LIMIT $2`,
    [profileId, MAX_PAGE_SIZE],
  );
}

export function findOverdueMatches(
  database: Queryable,
  now: Date,
): Promise<Pick<Match, 'id' | 'version'>[]> {
  return database.query(
    `SELECT id, version FROM matches WHERE status = 'pending' AND review_ends_at <= $1
     ORDER BY played_on, arrival_order`,
    [now],
  );
}
