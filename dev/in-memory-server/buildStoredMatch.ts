import {
  computeEntryStatus,
  computeReviewEnd,
  computeWinnerSide,
  listPlayersToVerify,
  validateMatchInput,
  type Match,
  type MatchInput,
} from '@tramline/domain';
import {assertNoViolations, createViolationError, HttpError} from '../../backend/src/http/errors';
import {getPlayer} from './accountRoutes';
import {isActiveMember, requireGroup} from './groupRoutes';
import type {ServerState} from './types';

type MatchIdentity = Pick<Match, 'id' | 'version' | 'createdBy'>;

function assertEligiblePlayers(
  state: ServerState,
  {id, createdBy}: MatchIdentity,
  input: MatchInput,
): void {
  const candidateGroups = input.groupId
    ? [requireGroup(state, input.groupId)]
    : [...state.groups.values()];
  const authorGroups = candidateGroups.filter(group => isActiveMember(group, createdBy));
  const ineligibleIds = listPlayersToVerify(input, state.matches.get(id) ?? null).filter(
    profileId => !authorGroups.some(group => isActiveMember(group, profileId)),
  );
  if (input.groupId && ineligibleIds.includes(createdBy)) {
    throw new HttpError(403, 'not_group_member', `author is not in groupId ${input.groupId}`);
  }
  if (ineligibleIds.some(profileId => profileId !== createdBy)) {
    const message = `players has non-members: ${ineligibleIds}`;
    throw createViolationError([{code: 'player_not_member', field: 'players', message}]);
  }
}

/** Checks an entry or an edit, and returns the match to store. */
export function buildStoredMatch(
  state: ServerState,
  identity: MatchIdentity,
  input: MatchInput,
): Match {
  assertNoViolations(validateMatchInput(input, identity.createdBy, new Date()));
  assertEligiblePlayers(state, identity, input);
  const previousMatch = state.matches.get(identity.id);
  const group = input.groupId ? requireGroup(state, input.groupId) : undefined;
  const wasEverDisputed = previousMatch?.wasEverDisputed ?? false;
  return {
    ...input,
    ...identity,
    arrivalOrder:
      previousMatch?.arrivalOrder ?? state.matches.size + state.deletedMatchIds.size + 1,
    groupName: group?.name ?? null,
    status: computeEntryStatus(input, {authorId: identity.createdBy, group, wasEverDisputed}),
    reviewEndsAt: computeReviewEnd(new Date()),
    disputeReason: null,
    wasEverDisputed,
    winnerSide: computeWinnerSide(input)!,
    players: input.players.map(player =>
      'profileId' in player
        ? {side: player.side, ...getPlayer(state, player.profileId)}
        : {
            side: player.side,
            profileId: null,
            displayName: player.guestName,
            photoKey: null,
            level: null,
          },
    ),
  };
}
