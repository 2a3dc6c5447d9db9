import {test} from '@playwright/test';
import {fillCredentials, getButton, getField, openApp, tapButton, tapTab} from '../support/app';
import {captureScreen} from '../support/screenshots';
import {translate} from '../support/translate';

test('sign in', async ({page}) => {
  await openApp(page);
  await captureScreen(page, 'sign-in');
  await fillCredentials(page, {email: 'ana.ribeiro@example.com', password: 'backhand2'});
  await tapButton(page, translate('auth.signIn'));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-refused');
});

test('sign up', async ({page}) => {
  await openApp(page);
  await tapButton(page, translate('auth.createAnAccount'));
  await fillCredentials(page, {email: 'ana@', password: 'short'});
  await tapButton(page, translate('auth.createAccount'));
  await captureScreen(page, 'sign-up-invalid');
  await fillCredentials(page, {email: 'new.player@example.com', password: 'forehand1'});
  await tapButton(page, translate('auth.createAccount'));
  await getField(page, translate('profile.name')).fill('Ana Ribeiro');
  await captureScreen(page, 'profile-setup');
  await tapButton(page, translate('profile.saveAndContinue'));
  await getButton(page, translate('history.logFirstMatch')).waitFor();
  await captureScreen(page, 'home-empty');
  await tapTab(page, translate('history.title'));
  await captureScreen(page, 'history-empty');
});
