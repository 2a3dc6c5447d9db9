import {
  findPlayerDivision,
  getFixtureOpponent,
  isFixturePlayable,
  isFixturePlayer,
  listSeasonFixtures,
  type Season,
} from '@tramline/domain';
import type {Context} from '../context';
import type {Queryable} from '../database/database';
import type {MembershipEnd} from '../groups/membershipEnd';
import {createNotFoundError} from '../http/errors';
import {insertNotifications} from '../notifications/queries';
import {
  assertSeasonStatus,
  changeSeason,
  lockSeasons,
  requireSeason,
  type SeasonCaller,
  type SeasonScope,
} from './accessService';
import {updateWalkoverWinner} from './fixtureQueries';
import {findSeasonsByGroup} from './queries';
import {buildFixtureNotifications} from './seasonNotifications';
import {deleteDraftEntries, markEntryWithdrawn} from './writeQueries';

/** Only the opponents are notified: the player would get one notification for each fixture. */
async function applyWithdrawal(
  {transaction, season, source}: SeasonScope,
  playerId: string,
): Promise<void> {
  await markEntryWithdrawn(transaction, season.id, playerId);

  const playableFixtures = listSeasonFixtures(season).filter(
    fixture => isFixturePlayer(fixture, playerId) && isFixturePlayable(season, fixture),
  );
  for (const fixture of playableFixtures) {
    const winnerId = getFixtureOpponent(fixture, playerId).profileId;
    const drafts = buildFixtureNotifications(season, fixture, winnerId);
    await updateWalkoverWinner(transaction, fixture.id, winnerId);
    await insertNotifications(
      transaction,
      source,
      drafts.filter(draft => draft.recipientId === winnerId),
    );
  }
}

export function withdrawPlayer(
  context: Context,
  caller: SeasonCaller,
  playerId: string,
): Promise<Season> {
  return changeSeason(context, caller, async scope => {
    assertSeasonStatus(scope.season, 'active');
    if (!findPlayerDivision(scope.season, playerId)) {
      throw createNotFoundError('season player', playerId);
    }
    await applyWithdrawal(scope, playerId);
  });
}

/** Removes the member from the group's drafts, and withdraws them from its active season. */
export async function withdrawFormerMember(
  transaction: Queryable,
  {groupId, profileId, actorId, now}: MembershipEnd,
): Promise<void> {
  await lockSeasons(transaction, groupId);
  await deleteDraftEntries(transaction, groupId, profileId);

  const seasons = await findSeasonsByGroup(transaction, groupId);
  const activeSeason = seasons.find(({status}) => status === 'active');
  if (activeSeason) {
    const season = await requireSeason(transaction, activeSeason.id);
    await applyWithdrawal({transaction, season, source: {actorId, groupId, now}}, profileId);
  }
}
