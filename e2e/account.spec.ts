import {expect, test, type Page} from '@playwright/test';
import {fetchLastCode} from '../dev/testing/mailbox';
import {createPendingMatch} from '../dev/testing/matchFixtures';
import {createTestUser} from '../dev/testing/testUser';
import {
  choosePhoto,
  drawPortrait,
  openSettings,
  requestResetCode,
  submitReset,
} from './support/account';
import {
  fillCredentials,
  getButton,
  getField,
  getText,
  setOnline,
  signIn,
  tapButton,
  tapOption,
  waitUntilStored,
} from './support/app';
import {getMatchCards, logGuestMatch} from './support/matches';

async function signOut(page: Page) {
  await tapButton(page, 'Sign out');
  await tapButton(page, 'Yes, sign out');
  await getButton(page, 'Sign in').waitFor();
}

test('after Forgot password, the new password works and the old one is refused', async ({page}) => {
  const user = await createTestUser();
  await submitReset(page, await requestResetCode(page, user.email), 'backhand2');
  await expect(getField(page, 'E-mail')).toHaveValue(user.email);

  await fillCredentials(page, user);
  await tapButton(page, 'Sign in');
  await expect(getText(page, "That e-mail and password don't match.")).toBeVisible();

  await getField(page, 'Password').fill('backhand2');
  await tapButton(page, 'Sign in');
  await expect(getText(page, 'Hi, Ana')).toBeVisible();
});

test('a resent code can be pasted over a partial one', async ({page}) => {
  const {email} = await createTestUser();
  await page.clock.install();
  await requestResetCode(page, email);
  await page.clock.fastForward(30_000);
  await tapButton(page, 'Send a new code');
  await expect(getField(page, 'Six-digit code')).toBeFocused();
  const code = await fetchLastCode(email);

  await page.keyboard.type('12');
  await page.evaluate(text => navigator.clipboard.writeText(text), ` ${code} `);
  await page.keyboard.press('ControlOrMeta+V');
  await expect(getField(page, 'New password')).toBeFocused();
  await page.keyboard.type('backhand2\n');

  await expect(page.getByRole('alert')).toHaveText('Password changed. Sign in with it.');
});

test("an uploaded photo appears on the opponent's match card", async ({page}) => {
  const {author, opponent} = await createPendingMatch();
  await openSettings(page, author);
  await tapButton(page, 'Edit profile');
  await choosePhoto(page, await drawPortrait());
  await tapButton(page, 'Save');
  await signOut(page);

  await signIn(page, opponent);

  await expect(getMatchCards(page).locator('img')).toHaveJSProperty('naturalWidth', 512);
});

test('the chosen theme outlasts a restart', async ({page}) => {
  await openSettings(page, await createTestUser());
  await tapOption(page, 'Light');
  await tapButton(page, 'Back');
  await waitUntilStored(page, 'light');

  await page.reload();

  await expect(getText(page, 'Hi, Ana')).toHaveCSS('color', 'rgb(16, 22, 17)');
});

test('the chosen language applies to the app and the reset e-mail', async ({page}) => {
  const user = await createTestUser();
  await openSettings(page, user);
  await tapButton(page, /^Language/);
  await tapOption(page, 'Português');
  await tapButton(page, 'Sair');
  await tapButton(page, 'Sim, sair');
  await getField(page, 'E-mail').fill(user.email);
  await tapButton(page, 'Esqueceu a senha?');

  const [request] = await Promise.all([
    page.waitForRequest('**/auth/forgot'),
    tapButton(page, 'Enviar código'),
  ]);

  expect(request.postDataJSON()).toEqual({email: user.email, language: 'pt'});
});

test('Sign out says that a match is still waiting to sync', async ({page}) => {
  await signIn(page, await createTestUser());
  await setOnline(page, false);
  await logGuestMatch(page, 'Marta Silva', '6–4', '6–3');
  await tapButton(page, 'Back');
  await tapButton(page, 'Settings');

  await tapButton(page, 'Sign out');

  await expect(page.getByRole('dialog')).toContainText('1 match is still waiting to sync.');
});

test('after an account deletion, the opponent keeps the match against "Deleted player"', async ({
  page,
}) => {
  const {author, opponent} = await createPendingMatch();
  await openSettings(page, author);
  await tapButton(page, 'Delete my account');
  await getField(page, 'Password').fill(author.password);
  await tapButton(page, 'Delete my account');
  await tapButton(page, 'Delete for good');
  await expect(page.getByRole('alert')).toHaveText('Your account has been deleted.');

  await signIn(page, opponent);

  await expect(getMatchCards(page)).toHaveAccessibleName(/lost to Deleted player 4–6, 3–6/);
});
