import type {Context} from '../../backend/src/context';
import {approveRequest, requestMembership} from '../../backend/src/groups/requestService';
import {createGroup} from '../../backend/src/groups/service';
import type {SeedPlayer} from './players';

export interface SeedGroup {
  id: string;
  admin: SeedPlayer;
  /** Includes the admin. */
  members: SeedPlayer[];
}

/** The first of `members` creates the group, in the developer's own time zone. */
export async function seedGroup(
  context: Context,
  name: string,
  members: SeedPlayer[],
  city = 'Curitiba',
): Promise<SeedGroup> {
  const admin = members[0]!;
  const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
  const {id: groupId} = await createGroup(context, admin.id, {name, city, timeZone});
  for (const member of members.slice(1)) {
    await requestMembership(context, {groupId, profileId: member.id});
    await approveRequest(context, {groupId, profileId: admin.id}, member.id);
  }
  return {id: groupId, admin, members};
}
