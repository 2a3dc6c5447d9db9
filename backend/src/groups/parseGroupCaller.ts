import type {Request} from 'express';
import {getProfileId} from '../auth/authenticate';
import {parseId} from '../http/parseId';
import type {MembershipKey} from './queries';

export function parseGroupCaller(request: Request<{groupId: string}>): MembershipKey {
  return {groupId: parseId(request.params.groupId), profileId: getProfileId(request)};
}
