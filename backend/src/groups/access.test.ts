import {PERMISSIONS} from '@tramline/domain';
import {requireSuccess} from '../../../dev/testing/apiClient';
import {createTestGroup, grantTestAccess, joinTestGroup} from '../../../dev/testing/groupFixtures';
import {setUpTestServer} from '../../../dev/testing/testServer';

const server = setUpTestServer({RATE_LIMIT_PER_MINUTE: 10_000});

const CALLERS = ['non-member', 'pending', 'removed', 'active', ...PERMISSIONS, 'admin'];

// One status for each of CALLERS, in that order.
// prettier-ignore
const EXPECTED_STATUSES = {
  'GET    ':                             [403, 403, 403, 200, 200, 200, 200, 200],
  'PATCH  ':                             [403, 403, 403, 403, 403, 403, 403, 200],
  'GET    /ranking':                     [403, 403, 403, 200, 200, 200, 200, 200],
  'GET    /matches':                     [403, 403, 403, 200, 200, 200, 200, 200],
  'GET    /members':                     [403, 403, 403, 200, 200, 200, 200, 200],
  'GET    /members/:member':             [403, 403, 403, 200, 200, 200, 200, 200],
  'PATCH  /members/:member':             [403, 403, 403, 403, 403, 403, 403, 200],
  'PATCH  /members/:caller':             [403, 403, 403, 403, 403, 403, 403, 200],
  'DELETE /members/:member':             [403, 403, 403, 403, 204, 403, 403, 204],
  'DELETE /members/:founder':            [403, 403, 403, 403, 403, 403, 403, 204],
  'DELETE /members/:caller':             [403, 403, 204, 204, 204, 204, 204, 204],
  'POST   /requests':                    [204, 204, 204, 204, 204, 204, 204, 204],
  'DELETE /requests':                    [204, 204, 204, 204, 204, 204, 204, 204],
  'GET    /requests':                    [403, 403, 403, 403, 200, 403, 403, 200],
  'POST   /requests/:applicant/approve': [403, 403, 403, 403, 204, 403, 403, 204],
  'POST   /requests/:applicant/reject':  [403, 403, 403, 403, 204, 403, 403, 204],
  'GET    /invite':                      [403, 403, 403, 403, 403, 403, 403, 200],
  'POST   /invite/replace':              [403, 403, 403, 403, 403, 403, 403, 200],
};

let users;

beforeAll(async () => {
  const [founder, member, applicant, caller] = await Promise.all(
    Array.from({length: 4}, () => server.createUser()),
  );
  users = {founder, member, applicant, caller};
});

async function createGroupWithCaller(callerKind: string) {
  const {founder, member, applicant, caller} = users;
  const {id} = await createTestGroup(founder, [member]);
  await requireSuccess(applicant.post(`/groups/${id}/requests`));
  if (callerKind === 'pending') {
    await requireSuccess(caller.post(`/groups/${id}/requests`));
  } else if (callerKind !== 'non-member') {
    await joinTestGroup(id, founder, caller);
    // The removed caller is a former admin, who has the most access to lose.
    await grantTestAccess(id, founder, caller, {
      role: ['admin', 'removed'].includes(callerKind) ? 'admin' : 'member',
      permissions: PERMISSIONS.filter(permission => permission === callerKind),
    });
  }
  if (callerKind === 'removed') {
    await requireSuccess(founder.delete(`/groups/${id}/members/${caller.id}`));
  }
  return id;
}

describe.each(Object.entries(EXPECTED_STATUSES))('%s', (route, statuses) => {
  const [method, pathPattern] = route.split(/ +/);

  it.each(CALLERS.map((kind, index) => [statuses[index], kind]))(
    'returns %i for the caller: %s',
    async (expectedStatus, callerKind) => {
      const groupId = await createGroupWithCaller(callerKind);
      const path = pathPattern.replace(/:(\w+)/, (_match, name) => users[name].id);
      const body = method === 'PATCH' ? {name: 'Hill Park', role: 'admin'} : undefined;

      const response = await users.caller.sendRequest(method, `/groups/${groupId}${path}`, body);

      expect(response.status).toBe(expectedStatus);
    },
  );
});
