import type {Queryable} from '../database/database';

// PLACEHOLDER
export async function endAllMemberships(
  _transaction: Queryable,
  _profileId: string,
  _now: Date,
): Promise<void> {}
