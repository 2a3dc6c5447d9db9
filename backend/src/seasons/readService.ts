import {
  countDecidedFixtures,
  findStanding,
  type FixtureSummary,
  type OpenFixture,
  type OwnDivision,
  type Season,
  type SeasonSummary,
} from '@tramline/domain';
import type {Context} from '../context';
import type {Queryable} from '../database/database';
import {requireMembership} from '../groups/accessService';
import type {MembershipKey} from '../groups/queries';
import {
  requireFixture,
  requireSeason,
  type FixtureCaller,
  type SeasonCaller,
} from './accessService';
import {findActiveEntries, findOpenFixtures, type ActiveEntry} from './playerQueries';
import {findSeasonById, findSeasonsByGroup} from './queries';

export async function listSeasons(
  {database}: Context,
  caller: MembershipKey,
): Promise<SeasonSummary[]> {
  await requireMembership(database, caller);
  return findSeasonsByGroup(database, caller.groupId);
}

export async function getSeason(
  {database}: Context,
  {seasonId, profileId}: SeasonCaller,
): Promise<Season> {
  const season = await requireSeason(database, seasonId);
  await requireMembership(database, {groupId: season.groupId, profileId});
  return season;
}

/** Like its match, a fixture can be read by its players after they have left the group. */
export async function getFixture(
  {database}: Context,
  {fixtureId, profileId}: FixtureCaller,
): Promise<FixtureSummary> {
  const fixture = await requireFixture(database, fixtureId);
  if (!fixture.playerIds.includes(profileId)) {
    await requireMembership(database, {groupId: fixture.groupId, profileId});
  }
  return fixture;
}

export function listOpenFixtures({database}: Context, profileId: string): Promise<OpenFixture[]> {
  return findOpenFixtures(database, profileId);
}

async function getOwnDivision(
  database: Queryable,
  profileId: string,
  {seasonId, divisionRank}: ActiveEntry,
): Promise<OwnDivision> {
  const season = (await findSeasonById(database, seasonId, divisionRank))!;
  const division = season.divisions[divisionRank - 1]!;
  const standing = findStanding(division, profileId)!;
  return {
    groupId: season.groupId,
    seasonId: season.id,
    seasonName: season.name,
    rank: division.rank,
    name: division.name,
    standingRank: countDecidedFixtures(division.fixtures) > 0 ? standing.rank : null,
  };
}

export async function listOwnDivisions(
  {database}: Context,
  profileId: string,
): Promise<OwnDivision[]> {
  const entries = await findActiveEntries(database, profileId);
  return Promise.all(entries.map(entry => getOwnDivision(database, profileId, entry)));
}
