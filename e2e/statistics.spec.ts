import {expect, test, type Page} from '@playwright/test';
import {createConfirmedMatch, createTestClub} from '../dev/testing/levelFixtures';
import {createPendingMatch, createTestMatch, parseSets} from '../dev/testing/matchFixtures';
import {createTestUser} from '../dev/testing/testUser';
import {
  getButton,
  getText,
  setOnline,
  signIn,
  tapButton,
  tapOption,
  tapTab,
  waitUntilStored,
} from './support/app';

function getTile(page: Page, name: string) {
  return page.getByRole('group', {name, exact: true});
}

test('a new account sees no win rate, and both prompts', async ({page}) => {
  await signIn(page, await createTestUser());

  await expect(getTile(page, 'Win rate: —')).toBeVisible();
  await expect(getButton(page, 'Log your first match')).toBeInViewport();
  await expect(getButton(page, /^Join or create a group/)).toBeInViewport();
});

test("confirming a match updates both players' statistics and levels", async ({page, browser}) => {
  const {author, opponent} = await createPendingMatch();
  await signIn(page, opponent);
  await expect(getTile(page, 'Losses: 0')).toBeVisible();
  await tapButton(page, /^1 result to confirm/);

  await tapButton(page, 'Confirm');

  await expect(getText(page, 'Level changes')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(getTile(page, 'Losses: 1')).toBeVisible();
  await expect(getButton(page, /^Your level 3\.45/)).toBeVisible();
  const authorPage = await browser.newPage();
  await signIn(authorPage, author);
  await expect(getTile(authorPage, 'Wins: 1')).toBeVisible();
  await expect(getButton(authorPage, /^Your level 3\.55/)).toBeVisible();
  await authorPage.close();
});

test('a loss and then three wins show a streak of W3 and a win rate of 75%', async ({page}) => {
  const user = await createTestUser();
  for (const score of ['4-6 4-6', '6-1 6-1', '6-2 6-2', '6-3 6-3']) {
    await createTestMatch(user, {sets: parseSets(score)});
  }

  await signIn(page, user);

  await expect(getTile(page, 'Streak: W3')).toBeVisible();
  await expect(getTile(page, 'Win rate: 75%')).toBeVisible();
});

test("a cold start without signal shows Home's figures", async ({page}) => {
  const user = await createTestUser();
  await createTestMatch(user);
  await signIn(page, user);
  await waitUntilStored(page, 'getRecentMatches');
  await waitUntilStored(page, 'getStatisticsSummary');
  await setOnline(page, false);

  await page.reload();

  await expect(getTile(page, 'Win rate: 100%')).toBeVisible();
});

test.describe('the level graph', () => {
  const SWIPE_STEP_COUNT = 10;

  test.use({hasTouch: true});

  /** Drags a finger from the graph's centre. */
  async function swipeGraph(page: Page, {deltaX = 0, deltaY = 0}) {
    const {x, y, width, height} = await page.getByRole('slider').boundingBox();
    const session = await page.context().newCDPSession(page);
    for (let stepIndex = 0; stepIndex <= SWIPE_STEP_COUNT; stepIndex++) {
      const progress = stepIndex / SWIPE_STEP_COUNT;
      await session.send('Input.dispatchTouchEvent', {
        type: stepIndex === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [
          {x: x + width / 2 + deltaX * progress, y: y + height / 2 + deltaY * progress},
        ],
      });
    }
    await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
  }

  test.beforeEach(async ({page}) => {
    const {players} = await createTestClub([3.5, 3.5]);
    await createConfirmedMatch(players, {playedOn: '2024-03-01'});
    await signIn(page, players[0]);
    await tapTab(page, 'Stats');
    await tapOption(page, 'All');
  });

  test('shows the date and level under the finger', async ({page}) => {
    await swipeGraph(page, {deltaX: -80});

    await expect(page.getByRole('slider')).toContainText(/3\.55\s*1 Mar 2024/);
  });

  test('lets a vertical swipe scroll the screen', async ({page}) => {
    await swipeGraph(page, {deltaY: -180});

    await expect(getText(page, '+0.05 since the start')).not.toBeInViewport();
  });
});
