import type {CurrentDivision, OpenFixture} from '@tramline/domain';
import type {Queryable} from '../database/database';
import type {MembershipKey} from '../groups/queries';

// PLACEHOLDER
export async function findCurrentDivision(
  _database: Queryable,
  _member: MembershipKey,
): Promise<CurrentDivision | null> {
  return null;
}

// PLACEHOLDER
export async function findOpenFixtures(
  _database: Queryable,
  _profileId: string,
): Promise<OpenFixture[]> {
  return [];
}
