import type {Queryable} from '../database/database';
import type {MatchChange} from '../matches/matchChange';

// PLACEHOLDER
export async function lockLevels(_transaction: Queryable, _change: MatchChange): Promise<void> {}

// PLACEHOLDER
export async function replayLevels(_transaction: Queryable, _change: MatchChange): Promise<void> {}
