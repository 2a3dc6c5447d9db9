import {listPlayersToVerify, type Match, type MatchInput} from '@tramline/domain';
import type {Queryable} from '../database/database';
import {findFellowMemberIds} from '../groups/membershipQueries';
import {findGroupAccess, type GroupAccess} from '../groups/queries';
import {createNotFoundError, createViolationError, HttpError} from '../http/errors';

interface EligibilityCheck {
  input: MatchInput;
  authorId: string;
  previousMatch: Match | null;
}

/** Checks the players' memberships, and returns the match's group if it has one. */
export async function requireEligiblePlayers(
  database: Queryable,
  {input, authorId, previousMatch}: EligibilityCheck,
): Promise<GroupAccess | undefined> {
  const {groupId} = input;
  const profileIds = listPlayersToVerify(input, previousMatch);

  const group = groupId
    ? await findGroupAccess(database, {groupId, profileId: authorId})
    : undefined;
  if (groupId && !group) {
    throw createNotFoundError('group', groupId);
  }
  if (group && group.membershipStatus !== 'active' && profileIds.includes(authorId)) {
    throw new HttpError(
      403,
      'not_group_member',
      `author is not an active member of groupId ${groupId}`,
    );
  }

  const candidateIds = profileIds.filter(profileId => profileId !== authorId);
  const eligibleIds = await findFellowMemberIds(
    database,
    {profileId: authorId, groupId},
    candidateIds,
  );
  const ineligibleId = candidateIds.find(profileId => !eligibleIds.includes(profileId));
  if (ineligibleId) {
    const scope = groupId ? `groupId ${groupId}` : 'any group of the author';
    const message = `players has profileId ${ineligibleId}, which is not an active member of ${scope}`;
    throw createViolationError([{code: 'player_not_member', field: 'players', message}]);
  }
  return group;
}
