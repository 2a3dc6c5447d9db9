import {
  isFixturePlayer,
  listRemainingPlayerIds,
  listSeasonFixtures,
  type Fixture,
  type Season,
  type WalkoverRequest,
} from '@tramline/domain';
import type {Context} from '../context';
import {createViolationError, HttpError} from '../http/errors';
import {insertNotifications} from '../notifications/queries';
import {
  assertSeasonStatus,
  changeSeason,
  requireFixture,
  type FixtureCaller,
  type SeasonScope,
} from './accessService';
import {unlinkFixtureMatches, updateWalkoverWinner} from './fixtureQueries';
import {buildFixtureNotifications} from './seasonNotifications';

/** A fixture without a result is a walkover when exactly one of its players remains in the season. */
export function getDefaultWinnerId(remainingPlayerIds: string[]): string | null {
  return remainingPlayerIds.length === 1 ? remainingPlayerIds[0]! : null;
}

export function createFixtureTakenError(fixtureId: string): HttpError {
  return new HttpError(409, 'fixture_taken', `fixture ${fixtureId} already has a result`);
}

export function createPlayerWithdrawnError(fixtureId: string): HttpError {
  const message = `a player of fixture ${fixtureId} is withdrawn from the season`;
  return new HttpError(422, 'fixture_player_withdrawn', message);
}

/** Records a walkover, or with a null `winnerId` removes it, and notifies both players. */
async function applyWalkover(
  {transaction, season, source}: SeasonScope,
  fixture: Fixture,
  winnerId: string | null,
): Promise<void> {
  await updateWalkoverWinner(transaction, fixture.id, winnerId);
  await insertNotifications(
    transaction,
    source,
    buildFixtureNotifications(season, fixture, winnerId),
  );
}

async function changeFixture(
  context: Context,
  {fixtureId, profileId}: FixtureCaller,
  applyChange: (scope: SeasonScope, fixture: Fixture) => Promise<void>,
): Promise<Season> {
  const {seasonId} = await requireFixture(context.database, fixtureId);
  return changeSeason(context, {seasonId, profileId}, scope => {
    assertSeasonStatus(scope.season, 'active');
    const fixture = listSeasonFixtures(scope.season).find(({id}) => id === fixtureId)!;
    return applyChange(scope, fixture);
  });
}

export function recordWalkover(
  context: Context,
  caller: FixtureCaller,
  {winnerId}: WalkoverRequest,
): Promise<Season> {
  return changeFixture(context, caller, async (scope, fixture) => {
    if (!isFixturePlayer(fixture, winnerId)) {
      const message = `winnerId ${winnerId} is not a player of fixture ${fixture.id}`;
      throw createViolationError([{code: 'invalid_input', field: 'winnerId', message}]);
    }
    if (fixture.status === 'walkover' && fixture.winnerId === winnerId) {
      return;
    }
    if (fixture.status !== 'open') {
      throw createFixtureTakenError(fixture.id);
    }
    if (!listRemainingPlayerIds(scope.season, fixture).includes(winnerId)) {
      throw createPlayerWithdrawnError(fixture.id);
    }
    await applyWalkover(scope, fixture, winnerId);
  });
}

export function reopenFixture(context: Context, caller: FixtureCaller): Promise<Season> {
  return changeFixture(context, caller, async (scope, fixture) => {
    if (fixture.status === 'open') {
      return;
    }
    const remainingIds = listRemainingPlayerIds(scope.season, fixture);
    if (fixture.status === 'walkover' && remainingIds.length < 2) {
      throw createPlayerWithdrawnError(fixture.id);
    }
    await unlinkFixtureMatches(scope.transaction, [fixture.id]);
    await applyWalkover(scope, fixture, getDefaultWinnerId(remainingIds));
  });
}
