import {fitsFixture, hasPermission} from '@tramline/domain';
import type {Queryable} from '../database/database';
import {findActiveMembers} from '../groups/membershipQueries';
import {createViolationError, HttpError} from '../http/errors';
import type {MatchChange} from '../matches/matchChange';
import type {MatchRecord} from '../matches/writeQueries';
import {insertNotifications} from '../notifications/queries';
import {lockSeasons} from './accessService';
import {findFixtureState, updateWalkoverWinner, type FixtureState} from './fixtureQueries';
import {
  createFixtureTakenError,
  createPlayerWithdrawnError,
  getDefaultWinnerId,
} from './fixtureService';

async function lockFixtureGroups(
  transaction: Queryable,
  {before, after}: MatchChange,
): Promise<void> {
  const groupIds = [before, after].flatMap(match => (match?.fixtureId && match.groupId) || []);
  // Sorted, so that edits which move matches between two groups cannot deadlock.
  for (const groupId of new Set(groupIds.sort())) {
    await lockSeasons(transaction, groupId);
  }
}

/** `fixture` is the one that `match.fixtureId` names, or undefined if there is none. */
function assertFixtureAccepts(fixture: FixtureState | undefined, match: MatchRecord): void {
  if (!fixture || !fitsFixture(match, fixture)) {
    const message = `fixtureId ${match.fixtureId} is not a fixture of these two players in groupId ${match.groupId}`;
    throw createViolationError([{code: 'fixture_mismatch', field: 'fixtureId', message}]);
  }
  if (fixture.matchId === match.id) {
    return;
  }
  if (fixture.seasonStatus === 'closed') {
    throw new HttpError(409, 'fixture_season_closed', `season ${fixture.seasonId} is closed`);
  }
  if (fixture.matchId || fixture.walkoverWinnerId) {
    throw createFixtureTakenError(fixture.id);
  }
  if (fixture.remainingPlayerIds.length < 2) {
    throw createPlayerWithdrawnError(fixture.id);
  }
}

async function notifyOrganisers(
  transaction: Queryable,
  {actorId, now}: MatchChange,
  {groupId, seasonId, seasonName}: FixtureState,
  type: 'fixture_result_disputed' | 'fixture_result_deleted',
): Promise<void> {
  const members = await findActiveMembers(transaction, groupId);
  const drafts = members
    .filter(member => hasPermission(member, 'manage_barrage'))
    .map(member => ({recipientId: member.profileId, event: {type, seasonId, seasonName}}));
  await insertNotifications(transaction, {actorId, groupId, now}, drafts);
}

/** Applies the change to the fixture whose result the match is now. */
async function changeLinkedFixture(
  transaction: Queryable,
  change: MatchChange,
  fixture: FixtureState,
): Promise<void> {
  if (fixture.seasonStatus === 'closed') {
    const message = `match ${fixture.matchId} is a result of the closed season ${fixture.seasonId}`;
    throw new HttpError(409, 'match_frozen', message);
  }
  if (change.after?.fixtureId !== fixture.id) {
    const winnerId = getDefaultWinnerId(fixture.remainingPlayerIds);
    await updateWalkoverWinner(transaction, fixture.id, winnerId);
    await notifyOrganisers(transaction, change, fixture, 'fixture_result_deleted');
  } else if (change.after.status === 'disputed') {
    await notifyOrganisers(transaction, change, fixture, 'fixture_result_disputed');
  }
}

/**
 * Checks a match write against the fixture that it leaves and the one that it takes. It clears
 * `change.after.fixtureId` when an organiser has unlinked the match during its confirmation or dispute.
 */
export async function applyFixtureChange(
  transaction: Queryable,
  change: MatchChange,
): Promise<void> {
  const {before, after} = change;
  await lockFixtureGroups(transaction, change);

  if (before?.fixtureId) {
    const fixture = (await findFixtureState(transaction, before.fixtureId))!;
    // `before` was read without the lock, so a reopening or a closing may have unlinked it since.
    if (fixture.matchId === before.id) {
      await changeLinkedFixture(transaction, change, fixture);
    } else if (after?.version === before.version) {
      after.fixtureId = null;
    }
  }
  if (after?.fixtureId) {
    assertFixtureAccepts(await findFixtureState(transaction, after.fixtureId), after);
  }
}
