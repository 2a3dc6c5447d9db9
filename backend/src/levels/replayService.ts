import {computeLevelChanges, isSameLevelChange, type MatchOrderKey} from '@tramline/domain';
import type {Queryable} from '../database/database';
import {
  findGroupPlayerIds,
  findLevelsBefore,
  updateLevelChanges,
  updateProfileLevels,
  type LevelChangeRow,
} from './queries';
import {ReplayQueue} from './replayQueue';

// Other requests get the event loop while a batch is being written.
const WRITE_BATCH_SIZE = 1_000;

interface ReplayScope {
  /** The first position in match order at which stored levels may be wrong. */
  start: MatchOrderKey;
  /** The players of the changed match, before and after the change. */
  profileIds: string[];
  groupId: string | null;
}

async function createReplayQueue(
  transaction: Queryable,
  {start, profileIds, groupId}: ReplayScope,
): Promise<ReplayQueue> {
  const queue = new ReplayQueue(transaction);
  await queue.addPlayers(profileIds, start);
  // Later matches spread the change over the group, which one query loads faster than one a player.
  if (groupId && queue.size > 1) {
    await queue.addPlayers(await findGroupPlayerIds(transaction, groupId), start);
  }
  return queue;
}

/**
 * Gives the same levels as a replay of every match, but reads a further player's matches only from
 * the first one after which their level differs from the stored one.
 */
export async function replayMatches(transaction: Queryable, scope: ReplayScope): Promise<void> {
  // Only the queue's players are in this map. For the others, the stored levels are right.
  const levels = await findLevelsBefore(transaction, scope.profileIds, scope.start);
  const queue = await createReplayQueue(transaction, scope);
  const changedRows: LevelChangeRow[] = [];

  while (queue.size > 0) {
    const match = queue.dequeueMatch();
    const changes = computeLevelChanges(
      match.players.map(({profileId, levelBefore, isWinner}) => ({
        level: levels.get(profileId) ?? levelBefore,
        isWinner,
      })),
    );
    for (const [playerIndex, storedChange] of match.players.entries()) {
      const {profileId} = storedChange;
      const change = changes[playerIndex]!;
      if (change.levelAfter !== storedChange.levelAfter && !queue.hasPlayer(profileId)) {
        await queue.addPlayers([profileId], match);
      }
      if (queue.hasPlayer(profileId)) {
        levels.set(profileId, change.levelAfter);
      }
      if (!isSameLevelChange(change, storedChange)) {
        changedRows.push({matchId: match.id, profileId, ...change});
      }
    }
    if (changedRows.length >= WRITE_BATCH_SIZE) {
      await updateLevelChanges(transaction, changedRows.splice(0));
    }
  }
  await updateLevelChanges(transaction, changedRows);
  await updateProfileLevels(transaction, levels);
}
