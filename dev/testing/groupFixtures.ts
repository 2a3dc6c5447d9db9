import type {GroupPatch, MemberPatch, ProfilePatch} from '@tramline/domain';
import {requireSuccess} from './apiClient';
import {createTestUser, type TestUser} from './testUser';

export async function joinTestGroup(groupId: string, admin: TestUser, member: TestUser) {
  await requireSuccess(member.post(`/groups/${groupId}/requests`));
  await requireSuccess(admin.post(`/groups/${groupId}/requests/${member.id}/approve`));
}

export async function createTestGroup(admin: TestUser, members: TestUser[] = [], overrides = {}) {
  const input = {name: 'Lakeside Tennis', city: 'Curitiba', timeZone: 'UTC', ...overrides};
  const group = await requireSuccess(admin.post('/groups', input));
  for (const member of members) {
    await joinTestGroup(group.id, admin, member);
  }
  return group;
}

/** Creates a user for each of `profiles`, in a new group whose admin is the first. */
export async function createGroupWithPlayers(
  profiles: ProfilePatch[],
  server = {createUser: createTestUser},
) {
  const players = await Promise.all(profiles.map(profile => server.createUser(profile)));
  return {players, group: await createTestGroup(players[0], players.slice(1))};
}

export function grantTestAccess(
  groupId: string,
  admin: TestUser,
  member: TestUser,
  access: MemberPatch,
) {
  return requireSuccess(admin.patch(`/groups/${groupId}/members/${member.id}`, access));
}

/** Ana Ribeiro is the admin of a new group, and Tom Berg is its member. */
export async function createGroupWithMember(
  server = {createUser: createTestUser},
  settings: GroupPatch = {},
) {
  const [admin, member] = await Promise.all([
    server.createUser(),
    server.createUser({displayName: 'Tom Berg'}),
  ]);
  const {id} = await createTestGroup(admin, [member]);
  const path = `/groups/${id}`;
  const group = await requireSuccess(admin.patch(path, settings));
  return {admin, member, group, path};
}

export async function createApplicant(
  groupId: string,
  displayName = 'Rui Matos',
  server = {createUser: createTestUser},
) {
  const applicant = await server.createUser({displayName});
  await requireSuccess(applicant.post(`/groups/${groupId}/requests`));
  return applicant;
}

/** Returns the user's entry in `GET /groups`, or undefined. */
export async function findOwnGroup(user: TestUser, groupId: string) {
  const {items} = await requireSuccess(user.get('/groups'));
  return items.find(group => group.id === groupId);
}
