import {expect, test, type Page} from '@playwright/test';
import {
  createActiveSeason,
  createResultHelpers,
  createSeasonClub,
} from '../dev/testing/seasonFixtures';
import {getButton, getField, getText, signIn, tapButton, tapOption} from './support/app';
import {dragPlayer, expectStandings, openGroupBarrage, openMyDivision} from './support/seasons';

const ROW_HEIGHT = 48;

async function submitSettings(page: Page, name: string) {
  await getField(page, 'Season name').fill(name);
  await tapButton(page, 'Continue to players');
}

/** Ends on the players step of a first season, with two divisions seeded by level. */
async function openPlayersStep(page: Page) {
  const club = await createSeasonClub(undefined, 2);
  await signIn(page, club.ana);
  await openGroupBarrage(page);
  await tapButton(page, 'New season');
  await submitSettings(page, 'Spring');
  return club;
}

async function startSeason(page: Page) {
  await tapButton(page, 'Review season');
  await tapButton(page, 'Start season');
  await expect(getText(page, 'Your fixtures')).toBeVisible();
}

/** Starts on the organiser's screen. */
async function closeSeason(page: Page) {
  await tapButton(page, /^Close season/);
  await tapButton(page, 'Close season');
  await tapButton(page, 'Close and move players');
  await expect(getText(page, 'Who moved')).toBeVisible();
}

test('closing a season swaps the leader of division 2 and the last of division 1', async ({
  page,
}) => {
  const {ana, iris, nina, createConfirmedResult} = await createActiveSeason(undefined, 2);
  await createConfirmedResult(nina, iris);
  await signIn(page, ana);
  await openMyDivision(page);
  await tapButton(page, 'Barrage seasons');

  await closeSeason(page);

  await expect(page.getByLabel('Paulo Nunes: Down to Division 2')).toBeVisible();
  await expect(page.getByLabel('Nina Okafor: Up to Division 1')).toBeVisible();
});

test('a player is dragged into another division', async ({page}) => {
  const {leo} = await openPlayersStep(page);

  await dragPlayer(page, leo.id, -4 * ROW_HEIGHT);
  await page.mouse.up();
  await tapButton(page, 'Review season');

  await expect(getText(page, 'Ana, Tom, Leo, Marta, Paulo')).toBeVisible();
});

test('the list scrolls while a player is held at its edge', async ({page}) => {
  await page.setViewportSize({width: 390, height: 540});
  const {ana} = await openPlayersStep(page);

  await dragPlayer(page, ana.id, 5 * ROW_HEIGHT);

  await expect(getText(page, '1 member')).toBeInViewport();
});

test('an organiser runs two consecutive seasons', async ({page}) => {
  const {ana, tom, paulo, seasonsPath} = await openPlayersStep(page);
  await startSeason(page);
  const [{id: seasonId}] = (await ana.get(seasonsPath)).body.items;
  await createResultHelpers((await ana.get(`/seasons/${seasonId}`)).body).createPendingResult(
    paulo,
    tom,
  );
  await tapButton(page, 'Division 2');
  await tapButton(page, /^Iris Chen v Eva Lind/);
  await tapOption(page, 'Eva Lind');
  await tapButton(page, 'Record walkover');
  await tapButton(page, 'Barrage seasons');
  await tapButton(page, 'Confirm Paulo Nunes beat Tom Berg');
  await expect(getText(page, 'Results to confirm')).toBeHidden();
  await closeSeason(page);

  await tapButton(page, /^Set up the next season/);
  await submitSettings(page, 'Summer');
  await startSeason(page);
  await expectStandings(page, ['Paulo Nunes', 'Tom Berg', 'Ana Ribeiro', 'Eva Lind']);
  await tapButton(page, 'Barrage seasons');
  await tapButton(page, /^Paulo Nunes/);
  await tapButton(page, 'Withdraw from season');
  await tapButton(page, 'Withdraw player');
  await expect(getButton(page, 'Withdraw from season')).toBeHidden();
  await tapButton(page, 'Back');
  await closeSeason(page);

  await tapButton(page, /^Set up the next season/);
  await submitSettings(page, 'Autumn');
  await tapButton(page, 'Review season');
  await expect(getText(page, 'Tom, Ana, Eva, Marta')).toBeVisible();
});
