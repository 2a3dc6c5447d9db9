import {DEFAULT_LEVEL, normalizeName, type Profile, type ProfilePatch} from '@tramline/domain';
import type {Queryable} from '../database/database';

export async function insertProfile(database: Queryable, now: Date): Promise<string> {
  const [profile] = await database.query<{id: string}>(
    'INSERT INTO profiles (starting_level, level, created_at) VALUES ($1, $1, $2) RETURNING id',
    [DEFAULT_LEVEL, now],
  );
  return profile!.id;
}

export async function findProfileById(
  database: Queryable,
  profileId: string,
): Promise<Profile | undefined> {
  const [profile] = await database.query<Profile>(
    `SELECT id, email, display_name AS "displayName", hand, starting_level AS "startingLevel",
            level, photo_key AS "photoKey",
            EXISTS (SELECT FROM level_changes WHERE profile_id = profiles.id) AS "isStartingLevelLocked"
     FROM profiles JOIN accounts ON accounts.profile_id = profiles.id
     WHERE id = $1`,
    [profileId],
  );
  return profile;
}

export async function updateProfile(
  database: Queryable,
  profileId: string,
  {displayName, hand}: Omit<ProfilePatch, 'startingLevel'>,
): Promise<void> {
  await database.query(
    `UPDATE profiles
     SET display_name = coalesce($2, display_name),
         search_name = coalesce($3, search_name),
         hand = coalesce($4, hand)
     WHERE id = $1 AND deleted_at IS NULL`,
    [profileId, displayName, displayName && normalizeName(displayName), hand],
  );
}

/** The profile must have no rated match. */
export async function updateStartingLevel(
  transaction: Queryable,
  profileId: string,
  startingLevel: number,
): Promise<void> {
  await transaction.query(
    `UPDATE profiles SET starting_level = $2, level = $2 WHERE id = $1 AND deleted_at IS NULL`,
    [profileId, startingLevel],
  );
}
