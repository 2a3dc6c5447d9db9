import {createTestGroup} from '../../../dev/testing/groupFixtures';
import {setUpTestServer} from '../../../dev/testing/testServer';

const server = setUpTestServer();
let user;

beforeAll(async () => {
  const admin = await server.createUser();
  user = await server.createUser();
  await createTestGroup(admin, [], {name: 'Red Clay', city: 'Santos'});
  await createTestGroup(admin, [], {name: 'Red Clay', city: 'Santos'});
  await createTestGroup(admin, [], {name: 'Tênis 100%', city: 'São Paulo'});
  await createTestGroup(admin, [], {name: 'Private Clay', visibility: 'private'});
  await createTestGroup(admin, [user], {name: 'Joined Clay'});
  const renamedGroup = await createTestGroup(admin, [], {name: 'Night Owls'});
  await admin.patch(`/groups/${renamedGroup.id}`, {name: 'Early Birds'});
});

it.each([
  ['', ['Early Birds', 'Red Clay', 'Red Clay', 'Tênis 100%']],
  ['TENIS', ['Tênis 100%']],
  ['sao  paulo', ['Tênis 100%']],
  ['santos clay', ['Red Clay', 'Red Clay']],
  ['%', ['Tênis 100%']],
  ['birds', ['Early Birds']],
  ['owls', []],
  ['private', []],
  ['joined', []],
])('finds for %j the groups %j', async (search, expectedNames) => {
  const {body} = await user.get(`/public-groups?search=${encodeURIComponent(search)}`);

  expect(body.items.map(group => group.name)).toEqual(expectedNames);
});

it('continues on the next page between two groups of one name', async () => {
  const {body: firstPage} = await user.get('/public-groups?limit=2');

  const {body: secondPage} = await user.get(
    `/public-groups?limit=2&cursor=${firstPage.nextCursor}`,
  );

  expect(new Set([...firstPage.items, ...secondPage.items].map(group => group.id)).size).toBe(4);
});

it('shows a non-member only the summary of a group', async () => {
  const {body} = await user.get('/public-groups?search=birds');

  expect(body.items).toEqual([
    {id: expect.any(String), name: 'Early Birds', city: 'Curitiba', memberCount: 1},
  ]);
});

it.each(['cursor=nonsense', 'search=%00', 'search=a&search=b'])(
  'returns 422 for %s',
  async query => {
    expect((await user.get(`/public-groups?${query}`)).status).toBe(422);
  },
);
