import {
  findProfileSide,
  matchOrderKeySchema,
  type Match,
  type MatchListQuery,
  type MatchOrderKey,
  type MatchPage,
  type Page,
  type PageQuery,
  type SelectablePlayer,
} from '@tramline/domain';
import type {Context} from '../context';
import {requireMembership} from '../groups/accessService';
import type {MembershipKey} from '../groups/queries';
import {HttpError} from '../http/errors';
import {buildPage, parseCursor} from '../http/pagination';
import {requireMatch, type MatchCaller} from './accessService';
import {countHistory, findGroupMatches, findHistory} from './historyQueries';
import {findPlayerKeysByName, findSelectablePlayers} from './playerQueries';

function getOrderKey({playedOn, arrivalOrder}: Match): MatchOrderKey {
  return {playedOn, arrivalOrder};
}

export async function getMatch(
  {database}: Context,
  {matchId, profileId}: MatchCaller,
): Promise<Match> {
  const match = await requireMatch(database, matchId);
  if (findProfileSide(match, profileId)) {
    return match;
  }
  if (!match.groupId) {
    throw new HttpError(403, 'forbidden', `caller is not a player of match ${matchId}`);
  }
  await requireMembership(database, {groupId: match.groupId, profileId});
  return match;
}

export async function listMatches(
  {database}: Context,
  profileId: string,
  {cursor, limit, search, ...filters}: MatchListQuery,
): Promise<MatchPage> {
  const before = parseCursor(cursor, matchOrderKeySchema);
  const playerKeys = search ? await findPlayerKeysByName(database, profileId, search) : undefined;
  const selection = {...filters, profileId, playerKeys};
  const [rows, totalCount] = await Promise.all([
    findHistory(database, selection, {before, rowCount: limit + 1}),
    before ? null : countHistory(database, selection),
  ]);
  return {...buildPage(rows, limit, getOrderKey), totalCount};
}

export async function listGroupMatches(
  {database}: Context,
  caller: MembershipKey,
  {cursor, limit}: PageQuery,
): Promise<Page<Match>> {
  await requireMembership(database, caller);
  const range = {before: parseCursor(cursor, matchOrderKeySchema), rowCount: limit + 1};
  return buildPage(await findGroupMatches(database, caller.groupId, range), limit, getOrderKey);
}

export function listSelectablePlayers(
  {database}: Context,
  profileId: string,
): Promise<SelectablePlayer[]> {
  return findSelectablePlayers(database, profileId);
}
