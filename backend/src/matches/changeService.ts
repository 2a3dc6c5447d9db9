import type {Queryable} from '../database/database';
import {lockLevels, replayLevels} from '../levels/service';
import {insertNotifications} from '../notifications/queries';
import {applyFixtureChange} from '../seasons/fixtureMatchService';
import type {MatchChange} from './matchChange';
import {buildMatchNotifications} from './matchNotifications';
import {deleteMatch, upsertMatch} from './writeQueries';

/** The only way to write a match. The transaction must hold the match's lock. */
export async function applyMatchChange(transaction: Queryable, change: MatchChange): Promise<void> {
  const {before, after, actorId, now} = change;
  const {id, groupId} = (after ?? before)!;
  await applyFixtureChange(transaction, change);
  await lockLevels(transaction, change);
  await (after ? upsertMatch(transaction, after) : deleteMatch(transaction, id));
  await replayLevels(transaction, change);
  await insertNotifications(transaction, {actorId, groupId, now}, buildMatchNotifications(change));
}
