import {expect, test} from '@playwright/test';
import {createTestGroup} from '../dev/testing/groupFixtures';
import {buildPlayers, createTestMatch} from '../dev/testing/matchFixtures';
import {createTestUser} from '../dev/testing/testUser';
import {
  getButton,
  getText,
  setOnline,
  signIn,
  stallRequests,
  tapButton,
  tapTab,
  waitUntilStored,
} from './support/app';
import {getMatchCards, logGuestMatch, pickScores} from './support/matches';

test('a match saved offline waits, then syncs without a duplicate', async ({page}) => {
  const user = await createTestUser();
  await signIn(page, user);
  await setOnline(page, false);
  await logGuestMatch(page, 'Marta Silva', '6–4', '6–3');
  await tapTab(page, 'Matches');
  await expect(getMatchCards(page)).toContainText('Waiting to sync');

  await setOnline(page, true);

  await expect(getMatchCards(page)).toHaveAccessibleName(
    'Ana Ribeiro beat Marta Silva 6–4, 6–3. Today · Friendly',
  );
  expect((await user.get('/matches')).body.totalCount).toBe(1);
});

test('a waiting match survives a restart while offline', async ({page}) => {
  const user = await createTestUser();
  await signIn(page, user);
  await setOnline(page, false);
  await logGuestMatch(page, 'Marta Silva', '6–4', '6–3');

  await page.reload();
  await expect(getMatchCards(page)).toContainText('Waiting to sync');
  await setOnline(page, true);

  await expect(getMatchCards(page)).not.toContainText('Waiting to sync');
  expect((await user.get('/matches')).body.totalCount).toBe(1);
});

test('a cold start, picking a member and saving wait for no request', async ({page}) => {
  const user = await createTestUser();
  await createTestGroup(user, [await createTestUser({displayName: 'Tom Berg'})]);
  await signIn(page, user);
  for (const queryName of [
    'getGroups',
    'getSelectablePlayers',
    'getRecentMatches',
    'getStatisticsSummary',
  ]) {
    await waitUntilStored(page, queryName);
  }
  await stallRequests(page, /\/api\//);

  await page.reload();
  await tapButton(page, 'Log your first match');
  await tapButton(page, 'Add opponent');
  await tapButton(page, /^Tom Berg/);
  await pickScores(page, '6–4', '6–3');
  await tapButton(page, 'Save match');

  await expect(getText(page, 'You won')).toBeVisible();
});

test('"Same match" replaces a duplicate entry with the opponent\'s match', async ({page}) => {
  const user = await createTestUser();
  const opponent = await createTestUser({displayName: 'Tom Berg'});
  await createTestGroup(user, [opponent]);
  await createTestMatch(opponent, {players: buildPlayers(opponent, user), playedOn: '2026-03-01'});
  await page.clock.setSystemTime('2026-03-01T12:00:00');
  await signIn(page, user);
  await tapButton(page, 'Add match');
  await tapButton(page, 'Tom Berg');
  await pickScores(page, '4–6', '3–6');
  await tapButton(page, 'Save match');
  await expect(getButton(page, 'Save anyway')).toBeVisible();

  await tapButton(page, 'Same match');

  await expect(getText(page, 'Logged by Tom Berg')).toBeVisible();
  await tapTab(page, 'Matches');
  await expect(getMatchCards(page)).toHaveCount(1);
});
