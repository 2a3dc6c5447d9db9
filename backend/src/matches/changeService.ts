import type {Queryable} from '../database/database';
import {insertNotifications} from '../notifications/queries';
import type {MatchChange} from './matchChange';
import {buildMatchNotifications} from './matchNotifications';
import {deleteMatch, upsertMatch} from './writeQueries';

/** The only way to write a match. The transaction must hold the match's lock. */
export async function applyMatchChange(transaction: Queryable, change: MatchChange): Promise<void> {
  const {before, after, actorId, now} = change;
  const {id, groupId} = (after ?? before)!;
  await (after ? upsertMatch(transaction, after) : deleteMatch(transaction, id));
  await insertNotifications(transaction, {actorId, groupId, now}, buildMatchNotifications(change));
}
