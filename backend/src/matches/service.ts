import {
  computeDuplicateKey,
  computeEntryStatus,
  computeReviewEnd,
  computeWinnerSide,
  convertToMatchInput,
  isSameMatchInput,
  validateMatchInput,
  type CreateMatchRequest,
  type Match,
  type MatchInput,
  type UpdateMatchRequest,
} from '@tramline/domain';
import type {Context} from '../context';
import type {Queryable} from '../database/database';
import {acquireLock} from '../database/locks';
import {assertNoViolations, HttpError} from '../http/errors';
import {
  assertAuthor,
  assertNotDeleted,
  lockMatch,
  requireMatch,
  type MatchCaller,
} from './accessService';
import {applyMatchChange} from './changeService';
import {requireEligiblePlayers} from './eligibilityService';
import {findMatchById} from './queries';
import {deleteMatch, findDuplicateMatchId, type MatchRecord} from './writeQueries';

interface MatchSubmission extends MatchCaller {
  input: MatchInput;
  version: number;
  previousMatch: Match | null;
  now: Date;
}

/** Checks the rules that an entry and an edit share, and derives the values to store. */
async function buildMatchRecord(
  transaction: Queryable,
  submission: MatchSubmission,
): Promise<MatchRecord> {
  const {matchId, profileId: authorId, input, version, previousMatch, now} = submission;
  assertNoViolations(validateMatchInput(input, authorId, now));
  const group = await requireEligiblePlayers(transaction, {input, authorId, previousMatch});
  const wasEverDisputed = previousMatch?.wasEverDisputed ?? false;
  return {
    ...input,
    id: matchId,
    version,
    createdBy: authorId,
    winnerSide: computeWinnerSide(input)!,
    status: computeEntryStatus(input, {authorId, group, wasEverDisputed}),
    reviewEndsAt: computeReviewEnd(now),
    disputeReason: null,
  };
}

async function assertNotDuplicate(transaction: Queryable, record: MatchRecord): Promise<void> {
  // Both players' phones often regain signal, and post the same result, at the same moment.
  await acquireLock(transaction, `duplicate:${computeDuplicateKey(record)}`);
  const duplicateMatchId = await findDuplicateMatchId(transaction, record);
  if (duplicateMatchId) {
    const message = `match ${duplicateMatchId} has the same players, playedOn and sets`;
    throw new HttpError(409, 'possible_duplicate', message, {duplicateMatchId});
  }
}

export function createMatch(
  {database, clock}: Context,
  profileId: string,
  {id: matchId, version, allowDuplicate, ...input}: CreateMatchRequest,
): Promise<{match: Match; isNew: boolean}> {
  return database.runTransaction(async transaction => {
    await lockMatch(transaction, matchId);
    const storedMatch = await findMatchById(transaction, matchId);
    if (storedMatch && storedMatch.createdBy !== profileId) {
      throw new HttpError(409, 'match_id_taken', `id ${matchId} belongs to another author`);
    }
    if (storedMatch) {
      return {match: storedMatch, isNew: false};
    }
    await assertNotDeleted(transaction, matchId);

    const now = clock.getNow();
    const submission = {matchId, profileId, input, version, previousMatch: null, now};
    const record = await buildMatchRecord(transaction, submission);
    if (!allowDuplicate) {
      await assertNotDuplicate(transaction, record);
    }
    await applyMatchChange(transaction, {before: null, after: record, actorId: profileId, now});
    return {match: await requireMatch(transaction, matchId), isNew: true};
  });
}

export function editMatch(
  {database, clock}: Context,
  caller: MatchCaller,
  {version, ...input}: UpdateMatchRequest,
): Promise<Match> {
  return database.runTransaction(async transaction => {
    await lockMatch(transaction, caller.matchId);
    const previousMatch = await requireMatch(transaction, caller.matchId);
    assertAuthor(previousMatch, caller.profileId);
    if (
      version === previousMatch.version &&
      isSameMatchInput(input, convertToMatchInput(previousMatch))
    ) {
      return previousMatch;
    }
    if (version <= previousMatch.version) {
      const message = `version ${version} is not above the stored version ${previousMatch.version}`;
      throw new HttpError(409, 'stale_version', message);
    }

    const now = clock.getNow();
    const record = await buildMatchRecord(transaction, {
      ...caller,
      input,
      version,
      previousMatch,
      now,
    });
    await applyMatchChange(transaction, {
      before: previousMatch,
      after: record,
      actorId: caller.profileId,
      now,
    });
    return requireMatch(transaction, caller.matchId);
  });
}

export function removeMatch(
  {database, clock}: Context,
  {matchId, profileId}: MatchCaller,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await lockMatch(transaction, matchId);
    const match = await findMatchById(transaction, matchId);
    if (!match) {
      // The post may still be on its way, and must find the id deleted.
      return deleteMatch(transaction, matchId);
    }
    assertAuthor(match, profileId);
    await applyMatchChange(transaction, {
      before: match,
      after: null,
      actorId: profileId,
      now: clock.getNow(),
    });
  });
}
