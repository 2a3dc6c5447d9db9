import {expect, test} from '@playwright/test';
import {createTestGroup} from '../dev/testing/groupFixtures';
import {buildPlayers, createTestMatch, parseSets} from '../dev/testing/matchFixtures';
import {createTestUser} from '../dev/testing/testUser';
import {preventScoreBreaks} from '../src/i18n/lineBreaks';
import {
  fillCredentials,
  getButton,
  getField,
  getText,
  openApp,
  signIn,
  tapButton,
  tapOption,
  tapTab,
} from './support/app';
import {addGuest, getMatchCards, logGuestMatch, pickScores} from './support/matches';

test('a new player saves 6–4, 7–6 (7–5) and finds the win in their history', async ({page}) => {
  await openApp(page);
  await tapButton(page, 'Create an account');
  await fillCredentials(page, {email: `${crypto.randomUUID()}@example.com`, password: 'forehand1'});
  await tapButton(page, 'Create account');
  await getField(page, 'Name').fill('Ana Ribeiro');
  await tapButton(page, 'Save and continue');

  await logGuestMatch(page, 'Marta Silva', '6–4', '7–6', '7–5');

  await expect(getText(page, 'You won')).toBeVisible();
  await expect(getText(page, 'Confirmed')).toBeVisible();
  await tapTab(page, 'Matches');
  await expect(getMatchCards(page)).toHaveAccessibleName(
    'Ana Ribeiro beat Marta Silva 6–4, 7–6 (7–5). Today · Friendly',
  );
});

test('a set of 6–5 is flagged and blocks saving', async ({page}) => {
  const user = await createTestUser();
  await signIn(page, user);
  await tapButton(page, 'Add match');
  await addGuest(page, 'Add opponent', 'Marta Silva');
  await pickScores(page, '6–4');

  await getField(page, 'Set 2, your games').click();
  await page.keyboard.type('65', {delay: 50});
  await tapButton(page, 'Save match');

  await expect(page.getByRole('alert')).toHaveText(
    preventScoreBreaks("Set 2 can't end 6–5. Was it 7–5 or 7–6?"),
  );
  expect((await user.get('/matches')).body.items).toEqual([]);
});

test('doubles with three players reports the missing player', async ({page}) => {
  await signIn(page, await createTestUser());
  await tapButton(page, 'Add match');
  await tapOption(page, 'Doubles');
  await addGuest(page, 'Add partner', 'Leo Costa');
  await addGuest(page, 'Add opponent', 'Tom Berg');
  await pickScores(page, '6–4', '6–3');

  await tapButton(page, 'Save match');

  await expect(page.getByRole('alert')).toHaveText('Doubles needs a second opponent.');
});

test('6–4, 6–3 against a recent opponent takes five taps from Home', async ({page}) => {
  const user = await createTestUser();
  const opponent = await createTestUser({displayName: 'Tom Berg'});
  const group = await createTestGroup(user, [opponent]);
  await createTestMatch(user, {players: buildPlayers(user, opponent), sets: parseSets('0-6 0-6')});
  await signIn(page, user);

  for (const label of ['Add match', 'Tom Berg', '6–4', '6–3', 'Save match']) {
    await expect(getButton(page, label)).toBeInViewport();
    await tapButton(page, label);
  }

  await expect
    .poll(async () => (await opponent.get('/matches')).body.items[0])
    .toMatchObject({groupId: group.id, sets: parseSets('6-4 6-3')});
});

test('an edit replaces the score', async ({page}) => {
  const user = await createTestUser();
  const match = await createTestMatch(user);
  await signIn(page, user);
  await getMatchCards(page).click();

  await tapButton(page, 'Edit');
  await getField(page, 'Set 2, your games').click();
  await pickScores(page, '3–6', '2–6');
  await tapButton(page, 'Save match');

  await expect(getText(page, 'Marta won')).toBeVisible();
  await expect
    .poll(async () => (await user.get(`/matches/${match.id}`)).body.sets)
    .toEqual(parseSets('6-4 3-6 2-6'));
});

test('a deleted match leaves Home and the server', async ({page}) => {
  const user = await createTestUser();
  const match = await createTestMatch(user);
  await signIn(page, user);
  await getMatchCards(page).click();

  await tapButton(page, 'Delete');
  await tapButton(page, 'Delete match');

  await expect(getButton(page, 'Log your first match')).toBeVisible();
  await expect.poll(async () => (await user.get(`/matches/${match.id}`)).status).toBe(410);
});

test('leaving a changed form asks first', async ({page}) => {
  await signIn(page, await createTestUser());
  await tapButton(page, 'Add match');
  await pickScores(page, '6–4');

  await tapButton(page, 'Close');
  await tapButton(page, 'Keep editing');

  await expect(getField(page, 'Set 1, your games')).toHaveValue('6');
});

for (const [timezoneId, now] of [
  ['Europe/Berlin', '2026-03-02T00:30:00+01:00'],
  ['America/Sao_Paulo', '2026-03-02T23:30:00-03:00'],
  ['Pacific/Auckland', '2026-03-02T00:30:00+13:00'],
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({timezoneId});

    test('1 March picked in the calendar is stored as 2026-03-01', async ({page}) => {
      const user = await createTestUser();
      await page.clock.setSystemTime(now);
      await signIn(page, user);
      await tapButton(page, 'Add match');

      await tapButton(page, 'Date: Today');
      await tapButton(page, '1');
      await expect(getButton(page, 'Date: Yesterday')).toBeVisible();
      await addGuest(page, 'Add opponent', 'Marta Silva');
      await pickScores(page, '6–4', '6–3');
      await tapButton(page, 'Save match');

      await expect(getText(page, 'Sunday 1 March 2026')).toBeVisible();
      await expect
        .poll(async () => (await user.get('/matches')).body.items[0]?.playedOn)
        .toBe('2026-03-01');
    });
  });
}
