import type {NextDivision, SeasonInput, SeasonSummary} from '@tramline/domain';
import type {Queryable} from '../database/database';

export type DraftRecord = SeasonInput & Pick<SeasonSummary, 'id' | 'groupId'>;

async function replaceEntries(transaction: Queryable, {id, divisions}: DraftRecord): Promise<void> {
  const entries = divisions.flatMap((profileIds, divisionIndex) =>
    profileIds.map((profileId, index) => ({profileId, rank: divisionIndex + 1, seed: index + 1})),
  );
  await transaction.query('DELETE FROM division_entries WHERE season_id = $1', [id]);
  await transaction.query(
    `INSERT INTO division_entries (season_id, profile_id, division_rank, seed)
     SELECT $1, * FROM json_to_recordset($2) AS entry ("profileId" uuid, rank smallint, seed smallint)`,
    [id, JSON.stringify(entries)],
  );
}

export async function upsertDraft(transaction: Queryable, draft: DraftRecord): Promise<void> {
  await transaction.query(
    `INSERT INTO seasons (id, group_id, name, starts_on, ends_on, division_count, players_per_division,
       win_points, loss_points, walkover_points, promotion_count, relegation_count)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
     ON CONFLICT (id) DO UPDATE
     SET name = $3, starts_on = $4, ends_on = $5, division_count = $6, players_per_division = $7,
       win_points = $8, loss_points = $9, walkover_points = $10, promotion_count = $11,
       relegation_count = $12`,
    [
      draft.id,
      draft.groupId,
      draft.name,
      draft.startsOn,
      draft.endsOn,
      draft.divisions.length,
      draft.playersPerDivision,
      draft.winPoints,
      draft.lossPoints,
      draft.walkoverPoints,
      draft.promotionCount,
      draft.relegationCount,
    ],
  );
  await replaceEntries(transaction, draft);
}

export async function deleteSeason(transaction: Queryable, seasonId: string): Promise<void> {
  await transaction.query('DELETE FROM seasons WHERE id = $1', [seasonId]);
}

export async function markSeasonActive(transaction: Queryable, seasonId: string): Promise<void> {
  await transaction.query(
    `UPDATE seasons SET status = 'active', start_order = (
       SELECT count(start_order) + 1 FROM seasons others WHERE others.group_id = seasons.group_id)
     WHERE id = $1`,
    [seasonId],
  );
}

export async function updateSeasonEnd(
  transaction: Queryable,
  seasonId: string,
  endsOn: string,
): Promise<void> {
  await transaction.query('UPDATE seasons SET ends_on = $2 WHERE id = $1', [seasonId, endsOn]);
}

export async function markSeasonClosed(
  transaction: Queryable,
  seasonId: string,
  nextDivisions: NextDivision[],
): Promise<void> {
  await transaction.query(`UPDATE seasons SET status = 'closed' WHERE id = $1`, [seasonId]);
  await transaction.query(
    `UPDATE division_entries SET next_division_rank = "divisionRank"
     FROM json_to_recordset($2) AS next_division ("profileId" uuid, "divisionRank" smallint)
     WHERE season_id = $1 AND profile_id = "profileId"`,
    [seasonId, JSON.stringify(nextDivisions)],
  );
}

export async function markEntryWithdrawn(
  transaction: Queryable,
  seasonId: string,
  profileId: string,
): Promise<void> {
  await transaction.query(
    'UPDATE division_entries SET is_withdrawn = true WHERE season_id = $1 AND profile_id = $2',
    [seasonId, profileId],
  );
}

export async function deleteDraftEntries(
  transaction: Queryable,
  groupId: string,
  profileId: string,
): Promise<void> {
  await transaction.query(
    `DELETE FROM division_entries USING seasons
     WHERE seasons.id = season_id AND group_id = $1 AND status = 'draft' AND profile_id = $2`,
    [groupId, profileId],
  );
}
