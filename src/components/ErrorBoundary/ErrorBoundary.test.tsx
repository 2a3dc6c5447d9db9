import {createTestMatch} from '@dev/testing/matchFixtures';
import {pressControl, renderSignedInApp} from '@dev/testing/renderApp';
import {createTestUser} from '@dev/testing/testUser';
import {screen} from '@testing-library/react-native';

it('leads back to Home from a scene that fails to render', async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const user = await createTestUser();
  const match = await createTestMatch(user);
  const phone = await renderSignedInApp(user);
  phone.interceptRequest = ({path}, forwardRequest) =>
    path.endsWith(match.id) ? {status: 200, data: {...match, sets: null}} : forwardRequest();
  await pressControl(/beat Marta Silva/);

  await pressControl('Back to Home');

  expect(await screen.findByText('Last matches')).toBeOnTheScreen();
});
