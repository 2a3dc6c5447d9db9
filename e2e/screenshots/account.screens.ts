import {test, type Page} from '@playwright/test';
import {TEST_LOGIN} from '../../dev/seed/logins';
import {buildWrongCode} from '../../dev/testing/mailbox';
import {createPendingMatch} from '../../dev/testing/matchFixtures';
import {buildPhotoFile, uploadTestPhoto} from '../../dev/testing/photoFixtures';
import {createTestUser} from '../../dev/testing/testUser';
import {
  choosePhoto,
  drawPortrait,
  openSettings,
  requestResetCode,
  submitReset,
} from '../support/account';
import {
  dismissSheet,
  failRequests,
  fillCredentials,
  getButton,
  getField,
  matchPrefix,
  openApp,
  setOnline,
  signIn,
  stallRequests,
  tapButton,
} from '../support/app';
import {logGuestMatch} from '../support/matches';
import {captureScreen} from '../support/screenshots';
import {translate} from '../support/translate';

async function scrollToVersion(page: Page) {
  await page.getByText(translate('settings.version', {version: ''})).scrollIntoViewIfNeeded();
}

test('forgot password', async ({page}) => {
  await requestResetCode(page, 'ana.ribeiro@example.com');
  await getField(page, translate('auth.reset.code')).fill('4815');
  await captureScreen(page, 'reset-password');
  await tapButton(page, translate('auth.reset.submit'));
  await captureScreen(page, 'reset-password-invalid');
  await tapButton(page, translate('common.back'));
  await captureScreen(page, 'forgot-password');
  await setOnline(page, false);
  await captureScreen(page, 'forgot-password-offline');
});

test('a wrong code, then the correct one', async ({page}) => {
  const code = await requestResetCode(page, (await createTestUser()).email);
  await submitReset(page, buildWrongCode(code), 'backhand2');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'reset-password-refused');
  await submitReset(page, code, 'backhand2');
  await getButton(page, translate('auth.signIn')).waitFor();
  await captureScreen(page, 'reset-password-done');
});

test('a photo in Profile setup', async ({page}) => {
  await openApp(page);
  await tapButton(page, translate('auth.createAnAccount'));
  await fillCredentials(page, {email: 'new.portrait@example.com', password: 'forehand1'});
  await tapButton(page, translate('auth.createAccount'));
  await getField(page, translate('profile.name')).waitFor();
  await captureScreen(page, 'profile-setup-empty');
  await getField(page, translate('profile.name')).fill('Ana Ribeiro');
  await tapButton(page, translate('profile.photo.sources.camera'));
  await captureScreen(page, 'profile-setup-no-camera');
  await choosePhoto(page, await drawPortrait());
  await captureScreen(page, 'profile-setup-photo');
  await failRequests(page, /me\/photo/);
  await tapButton(page, translate('profile.saveAndContinue'));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'profile-setup-upload-failed');
});

test('a stored photo and a long name', async ({page}) => {
  const {author} = await createPendingMatch();
  await author.patch('/me', {displayName: 'Maria Aparecida de Albuquerque Figueiró'});
  await uploadTestPhoto(author, buildPhotoFile(await drawPortrait()));
  await signIn(page, author);
  await captureScreen(page, 'home-photo');
  await tapButton(page, translate('settings.title'));
  await captureScreen(page, 'settings-photo');
  await tapButton(page, translate('profile.editTitle'));
  await tapButton(page, translate('profile.photo.change'));
  await captureScreen(page, 'edit-profile-change-photo');
});

test('settings', async ({page}) => {
  await openSettings(page, TEST_LOGIN);
  await captureScreen(page, 'settings');
  await tapButton(page, matchPrefix(translate('settings.language')));
  await captureScreen(page, 'settings-language');
  await dismissSheet(page);
  await scrollToVersion(page);
  await captureScreen(page, 'settings-account');
  await tapButton(page, matchPrefix(translate('settings.data.title')));
  await captureScreen(page, 'personal-data');
  await tapButton(page, translate('common.back'));
  await tapButton(page, translate('profile.editTitle'));
  await captureScreen(page, 'edit-profile');
});

for (const [state, interceptRequests] of Object.entries({
  loading: stallRequests,
  failed: failRequests,
})) {
  test(`notification toggles, ${state}`, async ({page}) => {
    await interceptRequests(page, /notification-settings/);
    await openSettings(page, TEST_LOGIN);
    await captureScreen(page, `settings-${state}`);
  });
}

test('leaving with an unsynced match', async ({page}) => {
  await signIn(page, await createTestUser());
  await stallRequests(page, /api\/matches$/);
  await logGuestMatch(page, 'Marta Silva', '6–4', '6–3');
  await tapButton(page, translate('common.back'));
  await tapButton(page, translate('settings.title'));
  await page.getByRole('switch').last().click();
  await tapButton(page, translate('settings.signOut'));
  await captureScreen(page, 'sign-out');
  await dismissSheet(page);
  await tapButton(page, translate('settings.deletion.action'));
  await captureScreen(page, 'delete-account');
  await getField(page, translate('auth.password')).fill('backhand2');
  await tapButton(page, translate('settings.deletion.action'));
  await captureScreen(page, 'delete-account-confirm');
  await tapButton(page, translate('settings.deletion.confirm'));
  await page.getByText(translate('errors.wrong_password')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'delete-account-refused');
  await tapButton(page, translate('common.close'));
  await setOnline(page, false);
  await captureScreen(page, 'settings-offline');
});
