import {NO_GROUP, type Match, type MatchFilters, type MatchOrderKey} from '@tramline/domain';
import type {Queryable} from '../database/database';
import {MATCH_COLUMNS_SQL} from './queries';

export interface HistorySelection extends Omit<MatchFilters, 'search'> {
  profileId: string;
  /** Keeps the matches in which one of these players is the partner or an opponent. */
  playerKeys?: string[];
  /** Keeps the matches that this profile may read: as a player, or as a member of their group. */
  readerId?: string;
}

interface PageRange {
  before: MatchOrderKey | null;
  rowCount: number;
}

/** Builds a condition on `match_players`, and appends its parameters to `values`. */
function buildHistoryCondition(selection: HistorySelection, values: unknown[]): string {
  const {profileId, format, result, groupId, opponentKey, playerKeys, readerId} = selection;
  const bindValue = (value: unknown): string => `$${values.push(value)}`;

  const conditions = [`profile_id = ${bindValue(profileId)}`];
  if (format) {
    conditions.push(`format = ${bindValue(format)}`);
  }
  if (result) {
    conditions.push(`is_winner = ${bindValue(result === 'win')}`);
  }
  if (groupId) {
    conditions.push(groupId === NO_GROUP ? 'group_id IS NULL' : `group_id = ${bindValue(groupId)}`);
  }
  if (opponentKey) {
    conditions.push(`${bindValue(opponentKey)} IN (opponent1_key, opponent2_key)`);
  }
  if (playerKeys) {
    // PostgreSQL hashes a subquery, but searches an array parameter linearly for each row.
    const anyKey = `ANY (SELECT unnest(${bindValue(playerKeys)}::text[]))`;
    conditions.push(
      `(opponent1_key = ${anyKey} OR opponent2_key = ${anyKey} OR partner_key = ${anyKey})`,
    );
  }
  if (readerId) {
    conditions.push(
      `(${bindValue(readerId)} IN (profile_id::text, partner_key, opponent1_key, opponent2_key)
        OR group_id IN (
          SELECT reader.group_id FROM memberships reader
          WHERE reader.profile_id = ${bindValue(readerId)} AND reader.status = 'active'))`,
    );
  }
  return conditions.join(' AND ');
}

function listRangeValues({before, rowCount}: PageRange): unknown[] {
  return [before?.playedOn ?? 'infinity', before?.arrivalOrder ?? 0, rowCount];
}

export function findHistory(
  database: Queryable,
  selection: HistorySelection,
  range: PageRange,
): Promise<Match[]> {
  const values = listRangeValues(range);
  const condition = buildHistoryCondition(selection, values);
  return database.query<Match>(
    `SELECT ${MATCH_COLUMNS_SQL}
     FROM (
       SELECT match_id, played_on, arrival_order FROM match_players
       WHERE ${condition} AND (played_on, arrival_order) < ($1, $2)
       ORDER BY played_on DESC, arrival_order DESC LIMIT $3
     ) page
     JOIN matches ON matches.id = page.match_id
     ORDER BY page.played_on DESC, page.arrival_order DESC`,
    values,
  );
}

export async function countHistory(
  database: Queryable,
  selection: HistorySelection,
): Promise<number> {
  const values: unknown[] = [];
  const condition = buildHistoryCondition(selection, values);
  const [row] = await database.query<{count: number}>(
    `SELECT count(*) FROM match_players WHERE ${condition}`,
    values,
  );
  return row!.count;
}

export function findGroupMatches(
  database: Queryable,
  groupId: string,
  range: PageRange,
): Promise<Match[]> {
  return database.query<Match>(
    `SELECT ${MATCH_COLUMNS_SQL} FROM matches
     WHERE group_id = $4 AND (played_on, arrival_order) < ($1, $2)
     ORDER BY played_on DESC, arrival_order DESC LIMIT $3`,
    [...listRangeValues(range), groupId],
  );
}
