/** A profile has no name until Profile setup is saved. */
export const DISPLAY_NAME_SQL = `coalesce(profiles.display_name, 'Player')`;

/** The columns of a `RegisteredPlayer`, for a query that joins `profiles`. */
export const PLAYER_COLUMNS_SQL = `
  profiles.id AS "profileId", ${DISPLAY_NAME_SQL} AS "displayName",
  profiles.photo_key AS "photoKey", profiles.level`;
