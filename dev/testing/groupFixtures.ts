import {requireSuccess} from './apiClient';
import type {TestUser} from './testUser';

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
