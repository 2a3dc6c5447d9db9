import {DELETED_PLAYER_NAME, normalizeName} from '@tramline/domain';
import type {Queryable} from '../database/database';

/** The starting level and the level stay, because replays of the opponents' levels need them. */
export async function anonymizeProfile(
  transaction: Queryable,
  profileId: string,
  now: Date,
): Promise<void> {
  await transaction.query(
    `UPDATE profiles
     SET display_name = $2, search_name = $3, photo_key = NULL, hand = DEFAULT, deleted_at = $4
     WHERE id = $1`,
    [profileId, DELETED_PLAYER_NAME, normalizeName(DELETED_PLAYER_NAME), now],
  );
}

/** Cascades to the sessions, their device tokens, and the notifications. */
export async function deleteAccount(transaction: Queryable, profileId: string): Promise<void> {
  await transaction.query('DELETE FROM accounts WHERE profile_id = $1', [profileId]);
}

/** A reason is free text, which can name the player. */
export async function clearDisputeReasons(
  transaction: Queryable,
  profileId: string,
): Promise<void> {
  await transaction.query(
    `UPDATE matches SET dispute_reason = NULL
     WHERE dispute_reason IS NOT NULL
       AND id IN (SELECT match_id FROM match_players WHERE profile_id = $1 AND NOT is_confirmed)`,
    [profileId],
  );
}
