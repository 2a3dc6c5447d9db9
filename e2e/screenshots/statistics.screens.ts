import {test, type Page} from '@playwright/test';
import {DATE_FORMAT} from '@tramline/domain';
import moment from 'moment';
import {TEST_LOGIN} from '../../dev/seed/logins';
import {createRandom} from '../../dev/seed/random';
import {createConfirmedMatch, createTestClub} from '../../dev/testing/levelFixtures';
import {createPendingMatch} from '../../dev/testing/matchFixtures';
import {createTestUser} from '../../dev/testing/testUser';
import {
  failRequests,
  matchPrefix,
  setOnline,
  signIn,
  stallRequests,
  tapButton,
  tapOption,
  tapTab,
} from '../support/app';
import {getMatchCards} from '../support/matches';
import {captureScreen} from '../support/screenshots';
import {translate} from '../support/translate';

async function openStatistics(page: Page, user = TEST_LOGIN) {
  await signIn(page, user);
  await tapButton(page, matchPrefix(translate('home.yourLevel')));
}

async function scrollDown(page: Page, distance: number) {
  await page.mouse.move(8, 300);
  await page.mouse.wheel(0, distance);
}

function generateLevelHistory(pointCount: number) {
  const random = createRandom(7);
  let level = 3;
  return Array.from({length: pointCount}, (_, index) => {
    level += (random() - 0.5) / 10 + (3 + index / pointCount - level) / 50;
    return {
      date: moment()
        .subtract(pointCount - index, 'days')
        .format(DATE_FORMAT),
      level,
    };
  });
}

test('statistics, a head-to-head and a player', async ({page}) => {
  await openStatistics(page);
  await captureScreen(page, 'statistics');
  await tapOption(page, translate('statistics.chart.range.year'));
  await page.getByRole('slider').click();
  await captureScreen(page, 'statistics-point');
  await scrollDown(page, 780);
  await captureScreen(page, 'statistics-head-to-heads');
  await page
    .getByRole('button', {name: /%/})
    .filter({hasNotText: translate('match.guest')})
    .first()
    .click();
  await captureScreen(page, 'head-to-head');
  await tapButton(page, translate('statistics.headToHead.openPlayer'));
  await captureScreen(page, 'player-detail');
  await scrollDown(page, 560);
  await setOnline(page, false);
  await captureScreen(page, 'player-detail-matches-offline');
});

test('statistics without matches', async ({page}) => {
  await openStatistics(page, await createTestUser());
  await captureScreen(page, 'statistics-empty');
});

test('after one doubles match', async ({page}) => {
  const {players, group} = await createTestClub([3.5, 3.1, 4, 3.4]);
  await players[3].patch('/me', {displayName: 'Maximiliano de Albuquerque Vasconcellos'});
  const playedOn = moment().format(DATE_FORMAT);
  await createConfirmedMatch(players, {format: 'doubles', groupId: group.id, playedOn});
  await openStatistics(page, players[0]);
  await captureScreen(page, 'statistics-one-match');
  await tapTab(page, translate('tabs.home'));
  await captureScreen(page, 'home-one-match');
  await getMatchCards(page).click();
  await scrollDown(page, 300);
  await captureScreen(page, 'match-detail-levels');
  await tapButton(page, /^Maximiliano/);
  await captureScreen(page, 'player-detail-long-name');
});

test('statistics with 5,000 points', async ({page}) => {
  const levelHistory = generateLevelHistory(5_000);
  await page.route(/me\/statistics$/, async route => {
    const statistics = await (await route.fetch()).json();
    await route.fulfill({json: {...statistics, levelHistory, level: levelHistory.at(-1).level}});
  });
  await openStatistics(page);
  await tapOption(page, translate('statistics.chart.range.all'));
  await captureScreen(page, 'statistics-5000-points');
});

test('a player without results', async ({page}) => {
  const {author, path} = await createPendingMatch();
  await signIn(page, author);
  await Promise.all([page.waitForResponse(`**${path}`), getMatchCards(page).click()]);
  await author.delete(path);
  await tapButton(page, /^Tom Berg/);
  await captureScreen(page, 'player-detail-empty');
  await tapButton(page, matchPrefix(translate('statistics.headToHead.title')));
  await captureScreen(page, 'head-to-head-empty');
});

for (const [state, interceptRequests] of Object.entries({
  loading: stallRequests,
  failed: failRequests,
})) {
  test(`statistics and player ${state}`, async ({page}) => {
    await interceptRequests(page, /api\/(me\/statistics$|groups\/.*\/members\/)/);
    await openStatistics(page, (await createPendingMatch()).author);
    await captureScreen(page, `statistics-${state}`);
    await tapTab(page, translate('tabs.home'));
    await getMatchCards(page).click();
    await tapButton(page, /^Tom Berg/);
    await captureScreen(page, `player-detail-${state}`);
  });
}
