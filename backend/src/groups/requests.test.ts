import {
  createGroupWithMember,
  findOwnGroup,
  grantTestAccess,
} from '../../../dev/testing/groupFixtures';
import {listEvents} from '../../../dev/testing/notificationFixtures';
import {setUpTestServer} from '../../../dev/testing/testServer';

const server = setUpTestServer();
let admin, member, applicant, group, path;

beforeEach(async () => {
  ({admin, member, group, path} = await createGroupWithMember(server));
  applicant = await server.createUser({displayName: 'Rui Matos'});
});

describe('an entry request', () => {
  it.each([
    [['manage_members'], 1],
    [['manage_courts'], 0],
  ])('sent twice notifies a member with %j %i times', async (permissions, expectedCount) => {
    await grantTestAccess(group.id, admin, member, {permissions});

    await Promise.all([applicant.post(`${path}/requests`), applicant.post(`${path}/requests`)]);

    expect(await listEvents(member, 'entry_requested')).toHaveLength(expectedCount);
  });

  it('is counted only for those who can decide it', async () => {
    await applicant.post(`${path}/requests`);

    const groups = await Promise.all(
      [admin, member, applicant].map(user => findOwnGroup(user, group.id)),
    );

    expect(groups.map(({requestCount}) => requestCount)).toEqual([1, 0, 0]);
  });

  it('from an admin leaves their membership unchanged', async () => {
    await admin.post(`${path}/requests`);

    expect(await findOwnGroup(admin, group.id)).toMatchObject({
      membershipStatus: 'active',
      role: 'admin',
    });
  });

  it.each([
    ['approve', 'entry_approved'],
    ['reject', 'entry_rejected'],
  ])('notifies its applicant once of a repeated %s', async (decision, type) => {
    await applicant.post(`${path}/requests`);

    await admin.post(`${path}/requests/${applicant.id}/${decision}`);
    await admin.post(`${path}/requests/${applicant.id}/${decision}`);

    expect(await listEvents(applicant, 'entry')).toEqual([{type}]);
  });

  it('can be sent again after a rejection', async () => {
    await applicant.post(`${path}/requests`);
    await admin.post(`${path}/requests/${applicant.id}/reject`);

    await applicant.post(`${path}/requests`);

    expect((await admin.get(`${path}/requests`)).body.items).toMatchObject([
      {displayName: 'Rui Matos'},
    ]);
  });

  it('cannot be approved once it is withdrawn', async () => {
    await applicant.post(`${path}/requests`);
    await applicant.delete(`${path}/requests`);

    const {body} = await admin.post(`${path}/requests/${applicant.id}/approve`);

    expect(body.error.code).toBe('request_not_pending');
  });

  it.each([
    ['rejection', () => admin.post(`${path}/requests/${member.id}/reject`)],
    ['withdrawal', () => member.delete(`${path}/requests`)],
  ])('stays approved after a late %s', async (_action, sendRequest) => {
    await sendRequest();

    expect((await findOwnGroup(member, group.id)).membershipStatus).toBe('active');
  });
});

describe('a private group', () => {
  let code;

  beforeEach(async () => {
    await admin.patch(path, {visibility: 'private'});
    ({code} = (await admin.get(`${path}/invite`)).body);
  });

  it('returns 404 for a request without its invite code', async () => {
    expect((await applicant.post(`${path}/requests`)).status).toBe(404);
  });

  it('shows its summary for its invite code', async () => {
    const {body} = await applicant.get(`/invites/group?code=${code}`);

    expect(body).toEqual({id: group.id, name: 'Lakeside Tennis', city: 'Curitiba', memberCount: 2});
  });

  it('gets a pending request through its invite code', async () => {
    const {body} = await applicant.post('/invites/accept', {code: code.toLowerCase()});

    expect(body).toMatchObject({id: group.id, membershipStatus: 'pending'});
  });

  it('refuses a code that was replaced', async () => {
    await admin.post(`${path}/invite/replace`);

    const {body} = await applicant.post('/invites/accept', {code});

    expect(body.error.code).toBe('invite_code_unknown');
  });
});
