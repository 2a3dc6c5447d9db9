import {computeRanking, type RankingEntry} from '@tramline/domain';
import type {Context} from '../context';
import {requireMembership} from './accessService';
import type {MembershipKey} from './queries';
import {findRankingTotals} from './rankingQueries';

export async function getRanking(
  {database}: Context,
  caller: MembershipKey,
): Promise<RankingEntry[]> {
  await requireMembership(database, caller);
  return computeRanking(await findRankingTotals(database, caller.groupId));
}
