/**
 * The level that the row of `profiles` had just before a position in match order. `orderKeySql` is
 * a row of a date and an arrival order.
 */
export function buildLevelBeforeSql(orderKeySql: string): string {
  return `coalesce((
    SELECT earlier.level_after FROM level_changes earlier
    WHERE earlier.profile_id = profiles.id
      AND (earlier.played_on, earlier.arrival_order) < ${orderKeySql}
    ORDER BY earlier.played_on DESC, earlier.arrival_order DESC LIMIT 1
  ), profiles.starting_level)`;
}
