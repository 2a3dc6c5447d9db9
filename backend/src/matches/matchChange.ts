import type {Match} from '@tramline/domain';
import type {MatchRecord} from './writeQueries';

/** An entry, edit, confirmation, dispute or deletion. Only an entry or an edit raises `version`. */
export interface MatchChange {
  /** Null for an entry. */
  before: Match | null;
  /** Null for a deletion. */
  after: MatchRecord | null;
  /** Null for an auto-confirmation. */
  actorId: string | null;
  now: Date;
}
