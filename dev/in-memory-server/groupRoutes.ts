import {randomUUID} from 'node:crypto';
import {
  computeRanking,
  computeSetDifference,
  createGroupSchema,
  findProfileSide,
  getMatchResult,
  type RankingTotals,
} from '@tramline/domain';
import {createNotFoundError, HttpError} from '../../backend/src/http/errors';
import {getPlayer} from './accountRoutes';
import type {Routes, ServerState, StoredGroup} from './types';

export function isActiveMember(group: StoredGroup, profileId: string): boolean {
  return group.statusByProfileId.get(profileId) === 'active';
}

export function requireGroup({groups}: ServerState, groupId: string): StoredGroup {
  const group = groups.get(groupId);
  if (!group) {
    throw createNotFoundError('group', groupId);
  }
  return group;
}

export function assertAllowed(isAllowed: boolean, requiredRole: string): void {
  if (!isAllowed) {
    throw new HttpError(403, 'forbidden', `caller is not ${requiredRole}`);
  }
}

function computeTotals(state: ServerState, groupId: string, profileId: string): RankingTotals {
  const matches = [...state.matches.values()].filter(
    match =>
      match.groupId === groupId &&
      match.status === 'confirmed' &&
      match.players.every(player => player.profileId) &&
      findProfileSide(match, profileId),
  );
  const wins = matches.filter(match => getMatchResult(match, profileId) === 'win').length;
  const setDifference = matches.reduce(
    (sum, match) => sum + computeSetDifference(match, findProfileSide(match, profileId)!),
    0,
  );
  return {player: getPlayer(state, profileId), wins, losses: matches.length - wins, setDifference};
}

/** The ranking, and the calls that set up a group for the main calls. */
export function createGroupRoutes(state: ServerState): Routes {
  return {
    'POST /groups': ({profileId, body}) => {
      const group = {...createGroupSchema.parse(body), id: randomUUID(), requireConfirmation: true};
      state.groups.set(group.id, {
        ...group,
        adminId: profileId,
        statusByProfileId: new Map([[profileId, 'active']]),
      });
      return {status: 201, body: group};
    },

    'POST /groups/:id/requests': ({profileId, ids: [groupId]}) => {
      requireGroup(state, groupId).statusByProfileId.set(profileId, 'pending');
      return {status: 204};
    },

    'POST /groups/:id/requests/:id/approve': ({profileId, ids: [groupId, applicantId]}) => {
      const group = requireGroup(state, groupId);
      assertAllowed(group.adminId === profileId, 'an admin');
      group.statusByProfileId.set(applicantId, 'active');
      return {status: 204};
    },

    'GET /groups/:id/ranking': ({profileId, ids: [groupId]}) => {
      const group = requireGroup(state, groupId);
      assertAllowed(isActiveMember(group, profileId), 'an active member');
      const memberTotals = [...group.statusByProfileId.keys()]
        .filter(memberId => isActiveMember(group, memberId))
        .map(memberId => computeTotals(state, groupId, memberId));
      return {status: 200, body: {items: computeRanking(memberTotals)}};
    },
  };
}
