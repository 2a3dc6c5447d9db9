import type {Queryable} from '../database/database';
import type {MatchChange} from '../matches/matchChange';

// PLACEHOLDER
export async function applyFixtureChange(
  _transaction: Queryable,
  _change: MatchChange,
): Promise<void> {}
