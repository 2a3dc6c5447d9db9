import {expect, test} from '@playwright/test';
import {buildPlayers, createTestMatch, parseSets} from '../dev/testing/matchFixtures';
import {createTestUser} from '../dev/testing/testUser';
import {failRequests, getButton, signIn, tapButton, tapOption, tapTab} from './support/app';
import {getMatchCards, logGuestMatch} from './support/matches';

const FIRST_PAGE_PATH = /matches\?limit=20$/;

/** Has more matches than the phone caches. The newest is against "Guest 250"; the even ones are wins. */
async function createUserWithLongHistory() {
  const user = await createTestUser();
  for (let number = 1; number <= 250; number++) {
    const sets = parseSets(number % 2 === 0 ? '6-4 6-3' : '4-6 3-6');
    await createTestMatch(user, {players: buildPlayers(user, `Guest ${number}`), sets});
  }
  return user;
}

async function openLongHistory(page) {
  await signIn(page, await createUserWithLongHistory());
  await tapTab(page, 'Matches');
}

function getCard(page, guestNumber) {
  return getButton(page, new RegExp(`Guest ${guestNumber} `));
}

function scrollUntilVisible(page, locator, stepPixels = 500) {
  return expect(async () => {
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, stepPixels);
    await expect(locator).toBeInViewport({ratio: 1, timeout: 200});
  }).toPass({intervals: [0]});
}

test('scrolling to the oldest match keeps at most 40 rows mounted', async ({page}) => {
  await openLongHistory(page);

  await scrollUntilVisible(page, getCard(page, 1));

  expect(await getMatchCards(page).count()).toBeLessThanOrEqual(40);
});

test('Back from a match keeps the filter and the scroll position', async ({page}) => {
  await openLongHistory(page);
  await tapButton(page, 'Wins');
  await scrollUntilVisible(page, getCard(page, 2));

  await getCard(page, 2).click();
  await tapButton(page, 'Back');

  await expect(getCard(page, 2)).toBeInViewport();
  await expect(getCard(page, 3)).toHaveCount(0);
});

test('a changed filter shows its count, then its first row', async ({page}) => {
  await openLongHistory(page);
  await scrollUntilVisible(page, getCard(page, 1));

  await tapButton(page, 'Filter matches');
  await tapOption(page, 'Losses');
  await tapButton(page, 'Show 125 matches');

  await expect(getCard(page, 249)).toBeInViewport();
});

test('a new match returns the list to its first row', async ({page}) => {
  await openLongHistory(page);
  await scrollUntilVisible(page, getCard(page, 1));

  await logGuestMatch(page, 'Guest 251', '6–0', '6–0');
  await tapButton(page, 'Back');

  await expect(getCard(page, 251)).toBeInViewport();
});

test('a failed page offers Retry in place', async ({page}) => {
  await openLongHistory(page);
  await failRequests(page, /cursor=/);
  await scrollUntilVisible(page, getButton(page, 'Retry'));
  await page.unrouteAll();

  await tapButton(page, 'Retry');

  await expect(getCard(page, 50)).toBeVisible();
});

test('reaching the end during a refresh loads the next page after it', async ({page}) => {
  await openLongHistory(page);
  const stalledRoutes = [];
  await page.route(FIRST_PAGE_PATH, route => stalledRoutes.push(route));
  await expect(async () => {
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    expect(stalledRoutes).toHaveLength(1);
  }).toPass();
  // Large steps reach the end before the stalled request times out.
  await scrollUntilVisible(page, page.getByRole('progressbar', {name: 'Loading more'}), 30_000);

  await stalledRoutes[0].continue();

  await expect(getCard(page, 50)).toBeVisible();
});

test('a slow first page leaves a scrolled list in place', async ({page}) => {
  await signIn(page, await createUserWithLongHistory());
  const stalledRoutes = [];
  await page.route(FIRST_PAGE_PATH, route => stalledRoutes.push(route));
  await tapTab(page, 'Matches');
  await scrollUntilVisible(page, getCard(page, 220));

  await stalledRoutes[0].continue();
  // The count comes with the first page.
  await tapButton(page, 'Filter matches');
  await tapButton(page, 'Show 250 matches');

  await expect(getCard(page, 220)).toBeInViewport();
});
