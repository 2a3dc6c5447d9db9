import type {Queryable} from '../database/database';
import {replayLevels} from '../levels/service';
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
  if (after) {
    await upsertMatch(transaction, after);
  }
  await insertNotifications(transaction, {actorId, groupId, now}, buildMatchNotifications(change));
  // As late as possible, since every other rated match waits for the replay's lock until the commit.
  await replayLevels(transaction, change);
  if (!after) {
    await deleteMatch(transaction, id);
  }
}
