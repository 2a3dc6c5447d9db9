import {uploadTestPhoto} from '@dev/testing/photoFixtures';
import {pressControl, renderSignedInApp} from '@dev/testing/renderApp';
import {createTestUser} from '@dev/testing/testUser';
import {fireEvent, screen} from '@testing-library/react-native';

function findPhoto() {
  return screen.findByTestId('avatar-photo', {includeHiddenElements: true});
}

it('requests a failed photo again with the refreshed access token', async () => {
  const user = await createTestUser();
  const {body: photo} = await uploadTestPhoto(user);
  const phone = await renderSignedInApp(user);
  const expiredSession = await phone.tokenStore.readSession();
  fireEvent(await findPhoto(), 'error');
  phone.interceptRequest = ({accessToken}, forwardRequest) =>
    accessToken === expiredSession.accessToken
      ? {error: {status: 401, code: 'unauthenticated'}}
      : forwardRequest();

  await pressControl('Notifications');

  const {source} = (await findPhoto()).props;
  const {accessToken} = await phone.tokenStore.readSession();
  expect(source).toEqual([
    {
      uri: `${process.env.TRAMLINE_API_URL}/photos/${photo.photoKey}`,
      headers: {Authorization: `Bearer ${accessToken}`},
    },
  ]);
});
