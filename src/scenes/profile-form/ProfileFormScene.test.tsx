import {createTestClient} from '@dev/testing/apiClient';
import {confirmTestMatch, createPendingMatch} from '@dev/testing/matchFixtures';
import {buildPhotoFile, uploadTestPhoto} from '@dev/testing/photoFixtures';
import {
  pressControl,
  renderApp,
  renderSignedInApp,
  submitSignIn,
  typeText,
} from '@dev/testing/renderApp';
import {createTestUser, signInTestUser} from '@dev/testing/testUser';
import {screen, waitFor} from '@testing-library/react-native';
import {NETWORK_FAILURE} from '@/services/apiTransport';

function buildPickResult(bytes?) {
  return {photo: Object.assign(buildPhotoFile(bytes), {uri: 'file:///photo.jpg'})};
}

async function openProfileSetup() {
  const credentials = {email: `${crypto.randomUUID()}@example.com`, password: 'forehand1'};
  await createTestClient(process.env.TRAMLINE_API_URL).post('/auth/signup', credentials);
  const phone = renderApp();
  await submitSignIn(credentials);
  await typeText('Name', 'Ana Ribeiro');
  return {phone, user: await signInTestUser(credentials)};
}

async function openEditProfile(user) {
  const phone = await renderSignedInApp(user);
  await pressControl('Settings');
  await pressControl('Edit profile');
  return phone;
}

async function choosePhoto(phone, bytes?) {
  phone.photoPicker.pickPhoto.mockResolvedValue(buildPickResult(bytes));
  await pressControl('Choose a photo');
  await screen.findByRole('button', {name: 'Change photo'});
}

function expectStoredProfile(user, expectedFields) {
  return waitFor(async () => expect((await user.get('/me')).body).toMatchObject(expectedFields));
}

describe('Profile setup', () => {
  it.each(['permission', 'camera_unavailable', 'others', 'cancelled'])(
    "offers Skip and the phone's settings after the picker returns %s",
    async failure => {
      const {phone} = await openProfileSetup();
      phone.photoPicker.pickPhoto.mockResolvedValue({failure});
      await pressControl('Take a photo');

      await pressControl('Open settings');

      expect(phone.photoPicker.openPermissionSettings).toHaveBeenCalledTimes(1);
      expect(screen.getByRole('button', {name: 'Skip'})).toBeEnabled();
    },
  );

  it('uploads the photo on Retry from Home after a failed upload', async () => {
    const {phone, user} = await openProfileSetup();
    const handleUpload = jest
      .fn(forwardRequest => forwardRequest())
      .mockReturnValueOnce(NETWORK_FAILURE);
    phone.interceptRequest = ({formData}, forwardRequest) =>
      formData ? handleUpload(forwardRequest) : forwardRequest();
    await choosePhoto(phone);
    await pressControl('Save and continue');
    await screen.findByText('Hi, Ana');

    await pressControl('Retry');

    await expectStoredProfile(user, {photoKey: expect.any(String)});
  });
});

describe('Edit profile', () => {
  it('saves the name when the photo is unreadable', async () => {
    const user = await createTestUser();
    await choosePhoto(await openEditProfile(user), 'not an image');
    await typeText('Name', 'Ana Souza');

    await pressControl('Save');

    await screen.findByText("We can't read that picture. Choose another one.");
    await expectStoredProfile(user, {displayName: 'Ana Souza', photoKey: null});
  });

  it('opens the picker after its sheet has closed', async () => {
    const user = await createTestUser();
    await uploadTestPhoto(user);
    const {photoPicker} = await openEditProfile(user);
    let wasSheetOpen;
    photoPicker.pickPhoto.mockImplementation(async () => {
      wasSheetOpen = screen.queryByText('Profile photo') !== null;
      return {failure: 'cancelled'};
    });
    await pressControl('Change photo');

    await pressControl('Take a photo');

    await screen.findByText('No photo chosen');
    expect(wasSheetOpen).toBe(false);
  });

  it('removes the stored photo on Save', async () => {
    const user = await createTestUser();
    await uploadTestPhoto(user);
    await openEditProfile(user);
    await pressControl('Remove photo');

    await pressControl('Save');

    await expectStoredProfile(user, {photoKey: null});
  });

  it('asks before discarding a chosen photo', async () => {
    await choosePhoto(await openEditProfile(await createTestUser()));

    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('shows the starting level as fixed once a match has changed the level', async () => {
    const {author, opponent, match} = await createPendingMatch();
    await confirmTestMatch(opponent, match);

    await openEditProfile(author);

    expect(await screen.findByText('Fixed at 3.5')).toBeOnTheScreen();
  });
});
