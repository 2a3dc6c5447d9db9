import {createGroupWithMember} from '@dev/testing/groupFixtures';
import {createTestMatch} from '@dev/testing/matchFixtures';
import {pressControl, renderApp, renderSignedInApp, submitSignIn} from '@dev/testing/renderApp';
import {createTestUser} from '@dev/testing/testUser';
import {act, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

function openLink(url) {
  act(() => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({url})));
}

afterEach(() => {
  Linking.getInitialURL.mockResolvedValue(null);
});

it('opens the match of a link that launched the app, after sign-in', async () => {
  const user = await createTestUser();
  const match = await createTestMatch(user);
  Linking.getInitialURL.mockResolvedValue(`tramline://match/${match.id}`);

  await renderSignedInApp(user);

  expect(await screen.findByText('You won')).toBeOnTheScreen();
});

it("leads back to the history from a link to someone else's match", async () => {
  const match = await createTestMatch(await createTestUser());
  await renderSignedInApp(await createTestUser());
  openLink(`tramline://match/${match.id}`);

  await pressControl('Go back');

  expect(await screen.findByRole('button', {name: 'Filter matches'})).toBeOnTheScreen();
});

it('shows the group of an invite link that launched the app, after sign-in', async () => {
  const {admin, path} = await createGroupWithMember(undefined, {visibility: 'private'});
  const {code} = (await admin.get(`${path}/invite`)).body;
  Linking.getInitialURL.mockResolvedValue(`tramline://invite/${code}`);
  renderApp();

  await submitSignIn(await createTestUser());

  expect(await screen.findByText('Lakeside Tennis')).toBeOnTheScreen();
});
