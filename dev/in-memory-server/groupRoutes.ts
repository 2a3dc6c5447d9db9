import {randomUUID} from 'node:crypto';
import {createGroupSchema} from '@tramline/domain';
import {createNotFoundError, HttpError} from '../../backend/src/http/errors';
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

/** Only the calls that set up a group for the main calls. */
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
  };
}
