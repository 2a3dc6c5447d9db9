import {setUpTestServer} from '../../../dev/testing/testServer';

const server = setUpTestServer();

it('changes only the fields in the patch', async () => {
  const user = await server.createUser({displayName: 'Ana Ribeiro', startingLevel: 4.1});

  const response = await user.patch('/me', {hand: 'left'});

  expect(response.body).toMatchObject({displayName: 'Ana Ribeiro', hand: 'left', level: 4.1});
});

it.each([
  ['displayName', ' A '],
  ['displayName', 'x'.repeat(41)],
  ['hand', 'both'],
  ['startingLevel', 7.1],
  ['startingLevel', 3.55],
])('rejects %s %j and names the field', async (field, value) => {
  const user = await server.createUser();

  const response = await user.patch('/me', {[field]: value});

  expect(Object.keys(response.body.error.fieldErrors)).toEqual([field]);
});
