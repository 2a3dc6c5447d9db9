import {
  canConfirmMatch,
  convertToMatchInput,
  isAuthorOpponent,
  isOpenToDispute,
  type ConfirmMatchRequest,
  type DisputeMatchRequest,
  type Match,
} from '@tramline/domain';
import type {Context} from '../context';
import type {Queryable} from '../database/database';
import {findGroupAccess} from '../groups/queries';
import {HttpError} from '../http/errors';
import {lockMatch, requireMatch, type MatchCaller} from './accessService';
import {applyMatchChange} from './changeService';
import {findMatchesToConfirm, findOverdueMatches} from './confirmationQueries';
import {findMatchById} from './queries';

interface Review {
  status: 'confirmed' | 'disputed';
  disputeReason?: string | null;
  actorId: string | null;
  now: Date;
}

async function applyReview(
  transaction: Queryable,
  before: Match,
  {status, disputeReason = null, actorId, now}: Review,
): Promise<Match> {
  const after = {
    ...before,
    ...convertToMatchInput(before),
    status,
    disputeReason,
    reviewEndsAt: null,
  };
  await applyMatchChange(transaction, {before, after, actorId, now});
  return requireMatch(transaction, before.id);
}

export function assertCurrentVersion(match: Match, version: number): void {
  if (version !== match.version) {
    throw new HttpError(
      409,
      'stale_version',
      `version ${version} is not the stored version ${match.version}`,
    );
  }
}

export function confirmMatch(
  {database, clock}: Context,
  {matchId, profileId}: MatchCaller,
  {version}: ConfirmMatchRequest,
): Promise<Match> {
  return database.runTransaction(async transaction => {
    await lockMatch(transaction, matchId);
    const match = await requireMatch(transaction, matchId);
    const group = match.groupId
      ? await findGroupAccess(transaction, {groupId: match.groupId, profileId})
      : undefined;
    if (
      !canConfirmMatch(match, profileId, group?.membershipStatus === 'active' ? group : undefined)
    ) {
      throw new HttpError(403, 'forbidden', `caller cannot confirm match ${matchId}`);
    }
    assertCurrentVersion(match, version);
    if (match.status === 'disputed') {
      throw new HttpError(
        409,
        'match_disputed',
        `match ${matchId} is disputed until its author edits it`,
      );
    }
    return match.status === 'confirmed'
      ? match
      : applyReview(transaction, match, {
          status: 'confirmed',
          actorId: profileId,
          now: clock.getNow(),
        });
  });
}

export function disputeMatch(
  {database, clock}: Context,
  {matchId, profileId}: MatchCaller,
  {version, reason}: DisputeMatchRequest,
): Promise<Match> {
  return database.runTransaction(async transaction => {
    await lockMatch(transaction, matchId);
    const match = await requireMatch(transaction, matchId);
    if (!isAuthorOpponent(match, profileId)) {
      throw new HttpError(403, 'forbidden', `caller is not an opponent in match ${matchId}`);
    }
    assertCurrentVersion(match, version);
    if (match.status === 'disputed') {
      return match;
    }
    const now = clock.getNow();
    if (!isOpenToDispute(match, now)) {
      throw new HttpError(
        422,
        'dispute_closed',
        `match ${matchId} is confirmed and its review has ended`,
      );
    }
    return applyReview(transaction, match, {
      status: 'disputed',
      disputeReason: reason || null,
      actorId: profileId,
      now,
    });
  });
}

export function listMatchesToConfirm({database}: Context, profileId: string): Promise<Match[]> {
  return findMatchesToConfirm(database, profileId);
}

export async function confirmOverdueMatches({database, clock}: Context): Promise<void> {
  const now = clock.getNow();
  for (const {id, version} of await findOverdueMatches(database, now)) {
    await database.runTransaction(async transaction => {
      await lockMatch(transaction, id);
      // A player or another instance may have changed the match since it was listed.
      const match = await findMatchById(transaction, id);
      if (match?.status === 'pending' && match.version === version) {
        await applyReview(transaction, match, {status: 'confirmed', actorId: null, now});
      }
    });
  }
}
