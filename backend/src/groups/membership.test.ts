import {
  createGroupWithMember,
  createTestGroup,
  findOwnGroup,
  grantTestAccess,
  joinTestGroup,
} from '../../../dev/testing/groupFixtures';
import {confirmTestMatch, createPendingMatch} from '../../../dev/testing/matchFixtures';
import {listEvents} from '../../../dev/testing/notificationFixtures';
import {setUpTestServer} from '../../../dev/testing/testServer';
import {findActiveMembers} from './membershipQueries';

const server = setUpTestServer();

const demoteMember = (group, caller, member) =>
  caller.patch(`/groups/${group.id}/members/${member.id}`, {role: 'member'});
const removeMember = (group, caller, member) =>
  caller.delete(`/groups/${group.id}/members/${member.id}`);
const demoteSelf = (group, caller) => demoteMember(group, caller, caller);
const leaveGroup = (group, caller) => removeMember(group, caller, caller);

describe('the last admin', () => {
  it.each([
    ['leave', leaveGroup],
    ['be demoted', demoteSelf],
  ])('cannot %s', async (_action, sendRequest) => {
    const {admin, group} = await createGroupWithMember(server);

    expect(await sendRequest(group, admin)).toMatchObject({
      status: 422,
      body: {error: {code: 'last_admin'}},
    });
  });

  it.each([
    ['demote each other', demoteMember],
    ['remove each other', removeMember],
    ['demote themselves', demoteSelf],
    ['leave', leaveGroup],
  ])('remains when two admins %s in parallel', async (_action, sendRequest) => {
    const [first, second] = await Promise.all([server.createUser(), server.createUser()]);
    for (let round = 0; round < 10; round++) {
      const group = await createTestGroup(first, [second]);
      await grantTestAccess(group.id, first, second, {role: 'admin'});

      await Promise.all([sendRequest(group, first, second), sendRequest(group, second, first)]);

      const members = await findActiveMembers(server.database, group.id);
      expect(members.filter(({role}) => role === 'admin')).toHaveLength(1);
    }
  });
});

describe('a change of access', () => {
  it('notifies the member, but not of a repeat', async () => {
    const {admin, member, group} = await createGroupWithMember(server);

    await grantTestAccess(group.id, admin, member, {permissions: ['manage_courts']});
    await grantTestAccess(group.id, admin, member, {permissions: ['manage_courts']});

    expect(await listEvents(member, 'access')).toEqual([
      {type: 'access_changed', role: 'member', permissions: ['manage_courts']},
    ]);
  });

  it.each([{role: 'owner'}, {permissions: ['manage_all']}, {permissions: null}])(
    'returns 422 for %j',
    async patch => {
      const {admin, member, path} = await createGroupWithMember(server);

      expect((await admin.patch(`${path}/members/${member.id}`, patch)).status).toBe(422);
    },
  );

  it('returns 404 for a former member', async () => {
    const {admin, member, group} = await createGroupWithMember(server);
    await leaveGroup(group, member);

    expect((await demoteMember(group, admin, member)).status).toBe(404);
  });
});

describe('a removed member', () => {
  it('is notified once', async () => {
    const {admin, member, group} = await createGroupWithMember(server);

    await Promise.all([removeMember(group, admin, member), removeMember(group, admin, member)]);

    expect(await listEvents(member, 'member')).toEqual([{type: 'member_removed'}]);
  });

  it('returns with no role or permissions', async () => {
    const {admin, member, group} = await createGroupWithMember(server);
    await grantTestAccess(group.id, admin, member, {role: 'admin', permissions: ['manage_courts']});
    await removeMember(group, admin, member);

    await joinTestGroup(group.id, admin, member);

    expect(await findOwnGroup(member, group.id)).toMatchObject({role: 'member', permissions: []});
  });

  it("leaves the ranking without changing an opponent's points", async () => {
    const {author, opponent, group, match} = await createPendingMatch(server);
    await confirmTestMatch(opponent, match);

    await removeMember(group, author, opponent);

    const {body} = await author.get(`/groups/${group.id}/ranking`);
    expect(body.items).toMatchObject([{player: {profileId: author.id}, points: 3}]);
  });
});
