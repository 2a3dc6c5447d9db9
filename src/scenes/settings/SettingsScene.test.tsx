import {pressControl, renderSignedInApp} from '@dev/testing/renderApp';
import {createTestUser} from '@dev/testing/testUser';
import {screen, waitFor} from '@testing-library/react-native';
import {NETWORK_FAILURE} from '@/services/apiTransport';

async function turnOffBarrageNotifications(handleUpdate) {
  const user = await createTestUser();
  const phone = await renderSignedInApp(user);
  phone.interceptRequest = ({method}, forwardRequest) =>
    method === 'PATCH' ? handleUpdate(forwardRequest) : forwardRequest();
  await pressControl('Settings');
  await pressControl(/^Barrage/, 'switch');
  return user;
}

it('moves a toggle before the server answers', async () => {
  await turnOffBarrageNotifications(() => new Promise(() => {}));

  expect(await screen.findByRole('switch', {checked: false})).toHaveTextContent(/^Barrage/);
});

it('moves a toggle back when the request fails', async () => {
  await turnOffBarrageNotifications(() => NETWORK_FAILURE);

  await screen.findByRole('button', {name: 'Retry'});

  expect(screen.getByRole('switch', {name: /^Barrage/})).toBeChecked();
});

it('stores a toggle on the server', async () => {
  const user = await turnOffBarrageNotifications(forwardRequest => forwardRequest());

  await waitFor(async () =>
    expect((await user.get('/me/notification-settings')).body.barrage).toBe(false),
  );
});
