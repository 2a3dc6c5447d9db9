import {pressControl, renderSignedInApp, typeText} from '@dev/testing/renderApp';
import {createTestUser} from '@dev/testing/testUser';
import {screen} from '@testing-library/react-native';
import {getTimeZone} from 'react-native-localize';

async function submitNewGroup(phoneTimeZone: string) {
  jest.mocked(getTimeZone).mockReturnValue(phoneTimeZone);
  const user = await createTestUser();
  await renderSignedInApp(user);
  await pressControl('Groups', 'tab');
  await pressControl('Start a group');
  await typeText('Group name', 'Night Owls');
  await typeText('City', 'Recife');
  await pressControl('Create group');
  return user;
}

it("gives a new group the phone's time zone", async () => {
  const user = await submitNewGroup('America/Recife');

  await screen.findByRole('button', {name: 'Invite players'});
  expect((await user.get('/groups')).body.items).toMatchObject([{timeZone: 'America/Recife'}]);
});

it('lets the user correct a time zone that the server does not know', async () => {
  await submitNewGroup('GMT-03:00');

  await typeText('Time zone', 'America/Recife');
  await pressControl('Create group');

  expect(await screen.findByRole('button', {name: 'Invite players'})).toBeOnTheScreen();
});
