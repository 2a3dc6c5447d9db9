import type {
  FixtureSummary,
  Season,
  SeasonErrorCode,
  SeasonStatus,
  SeasonSummary,
} from '@tramline/domain';
import type {Context} from '../context';
import type {Queryable} from '../database/database';
import {acquireLock} from '../database/locks';
import {requirePermission} from '../groups/accessService';
import {createNotFoundError, HttpError} from '../http/errors';
import type {NotificationSource} from '../notifications/queries';
import {findFixtureSummary} from './fixtureQueries';
import {findSeasonById, findSeasonSummary} from './queries';

export interface SeasonCaller {
  seasonId: string;
  profileId: string;
}

export interface FixtureCaller {
  fixtureId: string;
  profileId: string;
}

/** A transaction that holds the lock of the season's group, and the season as read under it. */
export interface SeasonScope {
  transaction: Queryable;
  season: Season;
  source: NotificationSource;
}

const ERROR_CODE_BY_STATUS: Record<SeasonStatus, SeasonErrorCode> = {
  draft: 'season_not_started',
  active: 'season_already_started',
  closed: 'season_closed',
};

/**
 * Every write to a group's seasons, their fixtures or their fixtures' matches takes this lock:
 * after the match's lock, and before the level lock.
 */
export function lockSeasons(transaction: Queryable, groupId: string): Promise<void> {
  return acquireLock(transaction, `seasons:${groupId}`);
}

export async function requireSeason(database: Queryable, seasonId: string): Promise<Season> {
  const season = await findSeasonById(database, seasonId);
  if (!season) {
    throw createNotFoundError('season', seasonId);
  }
  return season;
}

export async function requireFixture(
  database: Queryable,
  fixtureId: string,
): Promise<FixtureSummary> {
  const fixture = await findFixtureSummary(database, fixtureId);
  if (!fixture) {
    throw createNotFoundError('fixture', fixtureId);
  }
  return fixture;
}

export function assertSeasonStatus({id, status}: SeasonSummary, ...allowed: SeasonStatus[]): void {
  if (!allowed.includes(status)) {
    const message = `season ${id} has status ${status}; expected ${allowed.join(' or ')}`;
    throw new HttpError(409, ERROR_CODE_BY_STATUS[status], message);
  }
}

/** Runs an organiser's write. It throws unless the caller has `manage_barrage` in the season's group. */
export function runSeasonTransaction<Result>(
  {database, clock}: Context,
  {seasonId, profileId}: SeasonCaller,
  callback: (scope: SeasonScope) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async transaction => {
    const summary = await findSeasonSummary(transaction, seasonId);
    if (!summary) {
      throw createNotFoundError('season', seasonId);
    }
    const {groupId} = summary;
    await lockSeasons(transaction, groupId);
    await requirePermission(transaction, {groupId, profileId}, 'manage_barrage');

    const season = await requireSeason(transaction, seasonId);
    return callback({
      transaction,
      season,
      source: {actorId: profileId, groupId, now: clock.getNow()},
    });
  });
}

/** Like `runSeasonTransaction`, and returns the season as `applyChange` leaves it. */
export function changeSeason(
  context: Context,
  caller: SeasonCaller,
  applyChange: (scope: SeasonScope) => Promise<void>,
): Promise<Season> {
  return runSeasonTransaction(context, caller, async scope => {
    await applyChange(scope);
    return requireSeason(scope.transaction, caller.seasonId);
  });
}
