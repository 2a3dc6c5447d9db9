import {createTestGroup} from '../../../dev/testing/groupFixtures';
import {setUpTestServer} from '../../../dev/testing/testServer';

const server = setUpTestServer();

it('makes the creator the admin of a public group that requires confirmation', async () => {
  const group = await createTestGroup(await server.createUser());

  expect(group).toMatchObject({
    role: 'admin',
    visibility: 'public',
    requireConfirmation: true,
    memberCount: 1,
  });
});

it.each(['Mars/Olympus', 'constructor'])('rejects the time zone %s', async timeZone => {
  const user = await server.createUser();

  const response = await user.post('/groups', {name: 'Lakeside', city: 'Curitiba', timeZone});

  expect(response.status).toBe(422);
});

it('lists members by name, ignoring accents', async () => {
  const zoe = await server.createUser({displayName: 'Zoe'});
  const group = await createTestGroup(zoe, [await server.createUser({displayName: 'Érica'})]);

  const {body} = await zoe.get(`/groups/${group.id}/members`);

  expect(body.items.map(member => member.displayName)).toEqual(['Érica', 'Zoe']);
});
