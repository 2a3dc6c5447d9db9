import {
  buildPairings,
  getSeeding,
  listNextDivisions,
  listUnconfirmedFixtures,
  validateSeasonDates,
  validateSeasonStart,
  type CloseSeasonRequest,
  type Season,
  type SeasonPatch,
  type SeasonSummary,
} from '@tramline/domain';
import type {Context} from '../context';
import {findActiveMembers} from '../groups/membershipQueries';
import {assertNoViolations, HttpError} from '../http/errors';
import {insertNotifications} from '../notifications/queries';
import {assertSeasonStatus, changeSeason, type SeasonCaller} from './accessService';
import {endMatchReviews, insertFixtures, unlinkFixtureMatches} from './fixtureQueries';
import {findSeasonsByGroup} from './queries';
import {buildCloseNotifications, buildStartNotifications} from './seasonNotifications';
import {markSeasonActive, markSeasonClosed, updateSeasonEnd} from './writeQueries';

export function assertCanStart(season: Season, groupSeasons: SeasonSummary[]): void {
  assertSeasonStatus(season, 'draft');
  const activeSeason = groupSeasons.find(({status}) => status === 'active');
  if (activeSeason) {
    const message = `group ${season.groupId} already has the active season ${activeSeason.id}`;
    throw new HttpError(409, 'active_season_exists', message);
  }
  assertNoViolations(validateSeasonStart({...season, divisions: getSeeding(season)}));
}

export function assertCanClose(season: Season, {excludeUnconfirmed}: CloseSeasonRequest): void {
  assertSeasonStatus(season, 'active');
  const unconfirmedCount = listUnconfirmedFixtures(season).length;
  if (unconfirmedCount > 0 && !excludeUnconfirmed) {
    const message = `season ${season.id} has ${unconfirmedCount} unconfirmed results and excludeUnconfirmed is not set`;
    throw new HttpError(409, 'unconfirmed_results', message);
  }
}

export function startSeason(context: Context, caller: SeasonCaller): Promise<Season> {
  return changeSeason(context, caller, async ({transaction, season, source}) => {
    if (season.status === 'active') {
      return;
    }
    assertCanStart(season, await findSeasonsByGroup(transaction, season.groupId));

    await markSeasonActive(transaction, season.id);
    await insertFixtures(transaction, season.id, buildPairings(getSeeding(season)));
    await insertNotifications(transaction, source, buildStartNotifications(season));
  });
}

export function changeSeasonEnd(
  context: Context,
  caller: SeasonCaller,
  {endsOn}: SeasonPatch,
): Promise<Season> {
  return changeSeason(context, caller, async ({transaction, season}) => {
    assertSeasonStatus(season, 'draft', 'active');
    assertNoViolations(validateSeasonDates({startsOn: season.startsOn, endsOn}));
    await updateSeasonEnd(transaction, season.id, endsOn);
  });
}

export function closeSeason(
  context: Context,
  caller: SeasonCaller,
  request: CloseSeasonRequest,
): Promise<Season> {
  return changeSeason(context, caller, async ({transaction, season, source}) => {
    if (season.status === 'closed') {
      return;
    }
    assertCanClose(season, request);

    // An unconfirmed result is not in the standings, so excluding it leaves `season` accurate.
    const excludedIds = listUnconfirmedFixtures(season).map(fixture => fixture.id);
    await unlinkFixtureMatches(transaction, excludedIds);
    await endMatchReviews(transaction, season.id);
    await markSeasonClosed(transaction, season.id, listNextDivisions(season));

    const members = await findActiveMembers(transaction, season.groupId);
    const memberIds = members.map(member => member.profileId);
    await insertNotifications(transaction, source, buildCloseNotifications(season, memberIds));
  });
}
