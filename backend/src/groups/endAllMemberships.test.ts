import {
  createApplicant,
  createGroupWithMember,
  createTestGroup,
  findOwnGroup,
  grantTestAccess,
  joinTestGroup,
} from '../../../dev/testing/groupFixtures';
import {setUpTestServer} from '../../../dev/testing/testServer';
import {endAllMemberships} from './leavingService';

const server = setUpTestServer();

function endMemberships(user) {
  return server.database.runTransaction(transaction =>
    endAllMemberships(transaction, user.id, server.clock.getNow()),
  );
}

async function createGroupWithLaterMember() {
  const fixture = await createGroupWithMember(server);
  const laterMember = await server.createUser({displayName: 'Bia Tavares'});
  server.clock.advance(1, 'minute');
  await joinTestGroup(fixture.group.id, fixture.admin, laterMember);
  return {...fixture, laterMember};
}

it("makes the longest-standing member the last admin's successor", async () => {
  const {admin, member, group} = await createGroupWithLaterMember();

  await endMemberships(admin);

  expect(await findOwnGroup(member, group.id)).toMatchObject({role: 'admin', adminCount: 1});
});

it('promotes nobody while another admin remains', async () => {
  const {admin, member, laterMember, group} = await createGroupWithLaterMember();
  await grantTestAccess(group.id, admin, laterMember, {role: 'admin'});

  await endMemberships(admin);

  expect((await findOwnGroup(member, group.id)).role).toBe('member');
});

it('leaves an admin when the successor goes in parallel', async () => {
  const {admin, member, laterMember, group} = await createGroupWithLaterMember();

  await Promise.all([endMemberships(admin), endMemberships(member)]);

  expect((await findOwnGroup(laterMember, group.id)).role).toBe('admin');
});

it('withdraws pending requests', async () => {
  const {admin, group, path} = await createGroupWithMember(server);

  await endMemberships(await createApplicant(group.id, 'Rui Matos', server));

  expect((await admin.get(`${path}/requests`)).body.items).toEqual([]);
});

describe('a group that has lost its last member', () => {
  let group, applicant, invite;

  beforeAll(async () => {
    const admin = await server.createUser();
    group = await createTestGroup(admin, [], {name: 'Hill Park'});
    applicant = await createApplicant(group.id, 'Rui Matos', server);
    invite = (await admin.get(`/groups/${group.id}/invite`)).body;
    await endMemberships(admin);
  });

  it.each(['/groups', '/public-groups?search=hill'])('is not listed by %s', async path => {
    expect((await applicant.get(path)).body.items).toEqual([]);
  });

  it('returns 404 for an entry request', async () => {
    expect((await applicant.post(`/groups/${group.id}/requests`)).status).toBe(404);
  });

  it('returns 404 for its invite code', async () => {
    expect((await applicant.post('/invites/accept', invite)).status).toBe(404);
  });
});
