import {
  buildLevelHistory,
  computeBandBreakdown,
  computeDecidingSetWinLoss,
  computeFormatBreakdown,
  computeTiebreakWinLoss,
  computeTotals,
  computeWinLoss,
  DATE_FORMAT,
  findAreaToImprove,
  groupOutcomesByOpponent,
  LEVEL_TREND_DAYS,
  listHeadToHeads,
  listRecentResults,
  type Breakdowns,
  type HeadToHead,
  type MatchOutcome,
  type PlayerDetail,
  type Statistics,
  type StatisticsSummary,
} from '@tramline/domain';
import moment from 'moment';
import type {Context} from '../context';
import type {Queryable} from '../database/database';
import {requireMembership} from '../groups/accessService';
import type {MembershipKey} from '../groups/queries';
import {createNotFoundError} from '../http/errors';
import {findRatedResults} from '../levels/queries';
import {findHistory} from '../matches/historyQueries';
import {getProfile} from '../profiles/service';
import {findCurrentDivision} from '../seasons/playerQueries';
import {
  findActiveMemberProfile,
  findMatchOutcomes,
  findMatchPlayers,
  findTrendStartLevel,
} from './queries';

const RECENT_MATCH_COUNT = 10;
const MAX_HEAD_TO_HEAD_COUNT = 500;

export async function getSummary(context: Context, profileId: string): Promise<StatisticsSummary> {
  const {database, clock} = context;
  const trendStart = moment.utc(clock.getNow()).subtract(LEVEL_TREND_DAYS, 'days');
  const [{level}, outcomes, trendStartLevel] = await Promise.all([
    getProfile(context, profileId),
    findMatchOutcomes(database, profileId),
    findTrendStartLevel(database, profileId, trendStart.format(DATE_FORMAT)),
  ]);
  const recentResults = listRecentResults(outcomes);
  return {...computeTotals(outcomes), level, trendStartLevel, recentResults};
}

/** The latest match against an opponent decides a guest's spelling, and what a former member shows. */
async function loadHeadToHeads(
  database: Queryable,
  outcomes: MatchOutcome[],
): Promise<HeadToHead[]> {
  const outcomesByOpponent = groupOutcomesByOpponent(outcomes);
  const keys = Array.from(outcomesByOpponent, ([playerKey, opponentOutcomes]) => ({
    playerKey,
    matchId: opponentOutcomes.at(-1)!.matchId,
  }));
  return listHeadToHeads(await findMatchPlayers(database, keys), outcomesByOpponent);
}

export async function getStatistics(context: Context, profileId: string): Promise<Statistics> {
  const {database} = context;
  const [{level}, outcomes, ratedResults] = await Promise.all([
    getProfile(context, profileId),
    findMatchOutcomes(database, profileId),
    findRatedResults(database, profileId),
  ]);
  const breakdowns: Breakdowns = {
    formats: computeFormatBreakdown(outcomes),
    opponentBands: computeBandBreakdown(ratedResults),
    tiebreaks: computeTiebreakWinLoss(outcomes),
    decidingSets: computeDecidingSetWinLoss(outcomes),
    headToHeads: await loadHeadToHeads(database, outcomes),
  };
  return {
    ...computeTotals(outcomes),
    ...breakdowns,
    headToHeads: breakdowns.headToHeads.slice(0, MAX_HEAD_TO_HEAD_COUNT),
    level,
    levelHistory: buildLevelHistory(ratedResults),
    areaToImprove: findAreaToImprove(breakdowns),
  };
}

export async function getPlayerDetail(
  {database}: Context,
  caller: MembershipKey,
  profileId: string,
): Promise<PlayerDetail> {
  await requireMembership(database, caller);
  const member = {groupId: caller.groupId, profileId};
  const profile = await findActiveMemberProfile(database, member);
  if (!profile) {
    throw createNotFoundError('member', profileId);
  }
  const [outcomes, ratedResults, recentMatches, currentDivision] = await Promise.all([
    findMatchOutcomes(database, profileId),
    findRatedResults(database, profileId),
    findHistory(
      database,
      {profileId, readerId: caller.profileId},
      {before: null, rowCount: RECENT_MATCH_COUNT},
    ),
    findCurrentDivision(database, member),
  ]);
  return {
    ...profile,
    ...computeTotals(outcomes),
    levelHistory: buildLevelHistory(ratedResults),
    recentMatches,
    headToHead: computeWinLoss(
      outcomes.filter(outcome => outcome.opponentKeys.includes(caller.profileId)),
    ),
    currentDivision,
  };
}
