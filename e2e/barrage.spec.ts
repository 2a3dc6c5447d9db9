import {expect, test} from '@playwright/test';
import {createActiveSeason} from '../dev/testing/seasonFixtures';
import {
  getButton,
  getText,
  setOnline,
  signIn,
  tapButton,
  tapTab,
  waitUntilStored,
} from './support/app';
import {pickScores} from './support/matches';
import {expectStandings, openMyDivision} from './support/seasons';

test('a score that is added from a fixture counts once the opponent confirms it', async ({
  page,
}) => {
  const {tom, paulo, fetchFixture} = await createActiveSeason();
  await signIn(page, paulo);
  await openMyDivision(page);
  await tapButton(page, 'Add score against Tom Berg');
  await pickScores(page, '6–2', '6–1');
  await tapButton(page, 'Save match');
  await expect(getText(page, 'Pending')).toBeVisible();
  await tom.post(`/matches/${(await fetchFixture(tom, paulo)).matchId}/confirm`, {version: 1});

  await tapButton(page, /^Summer · Division 1/);

  await expectStandings(page, ['Paulo Nunes', 'Tom Berg', 'Ana Ribeiro', 'Marta Silva']);
});

test('"My division" returns to the own division', async ({page}) => {
  await signIn(page, (await createActiveSeason(undefined, 2)).nina);
  await openMyDivision(page);
  await tapButton(page, 'Division 1');
  await expectStandings(page, ['Ana Ribeiro']);

  await tapButton(page, 'My division');

  await expectStandings(page, ['Iris Chen', 'Leo Costa', 'Nina Okafor', 'Eva Lind']);
});

test('the form offers the fixture after a cold start without signal', async ({page}) => {
  const {tom, marta, fetchFixture} = await createActiveSeason();
  await signIn(page, tom);
  await expect(getText(page, 'Division 1 · 3 to play')).toBeVisible();
  await waitUntilStored(page, 'getOpenFixtures');
  await setOnline(page, false);
  await page.reload();

  await tapButton(page, 'Add match');
  await tapButton(page, 'Add opponent');
  await page.getByRole('dialog').getByRole('button', {name: 'Marta Silva'}).click();
  await pickScores(page, '6–2', '6–1');
  await page.getByRole('switch', {name: 'Counts for the barrage'}).click();
  await tapButton(page, 'Save match');
  await setOnline(page, true);

  await expect.poll(() => fetchFixture(tom, marta)).toMatchObject({status: 'played'});
});

test('a queued result whose fixture was taken meanwhile is saved without it', async ({page}) => {
  const {ana, tom, marta, findFixtureId} = await createActiveSeason();
  await signIn(page, tom);
  await openMyDivision(page);
  await tapButton(page, 'Add score against Marta Silva');
  await pickScores(page, '6–2', '6–1');
  await ana.post(`/fixtures/${findFixtureId(tom, marta)}/walkover`, {winnerId: marta.id});
  await tapButton(page, 'Save match');
  await expect(getText(page, 'This barrage fixture already has a result.').first()).toBeVisible();

  await tapButton(page, 'Fix match');
  await tapButton(page, 'Save match');

  await expect
    .poll(async () => (await tom.get('/matches')).body.items)
    .toMatchObject([{fixtureId: null}]);
});

test("a member's player detail shows their level, W/L, last matches and division", async ({
  page,
}) => {
  const {tom, iris, leo, createConfirmedResult} = await createActiveSeason(undefined, 2);
  await createConfirmedResult(iris, leo);
  await signIn(page, tom);
  await tapTab(page, 'Groups');
  await tapButton(page, /^Lakeside Tennis/);
  await tapTab(page, 'Members');

  await tapButton(page, /^Iris Chen/);

  await expect(getText(page, '3.84').first()).toBeVisible();
  await expect(page.getByRole('group', {name: 'Wins: 1'})).toBeVisible();
  await expect(page.getByRole('group', {name: 'Losses: 0'})).toBeVisible();
  await expect(getButton(page, /Iris Chen beat Leo Costa 6–4, 6–3/)).toBeVisible();
  await expect(getText(page, 'Division 2')).toBeVisible();
});

test('"Book" opens the group agenda', async ({page}) => {
  const {tom} = await createActiveSeason();
  await signIn(page, tom);
  await openMyDivision(page);

  await tapButton(page, 'Book a court with Marta Silva');

  await expect(page.getByRole('tab', {name: 'Agenda', selected: true})).toBeVisible();
});
