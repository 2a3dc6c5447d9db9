import {test, type Page} from '@playwright/test';
import {TEST_LOGIN} from '../../dev/seed/logins';
import {createActiveSeason, createSeasonClub} from '../../dev/testing/seasonFixtures';
import {
  dismissSheet,
  failRequests,
  getButton,
  getText,
  matchPrefix,
  setOnline,
  signIn,
  stallRequests,
  tapButton,
  tapOption,
} from '../support/app';
import {pickScores} from '../support/matches';
import {captureScreen} from '../support/screenshots';
import {openGroupBarrage, openMyDivision} from '../support/seasons';
import {translate} from '../support/translate';

function scrollToText(page: Page, key: string) {
  return getText(page, translate(key)).evaluate(element => element.scrollIntoView());
}

test('an active season', async ({page}) => {
  await signIn(page, TEST_LOGIN);
  await openMyDivision(page);
  await captureScreen(page, 'barrage');
  await tapButton(page, translate('barrage.rules.open'));
  await captureScreen(page, 'barrage-rules');
  await dismissSheet(page);
  await tapButton(page, translate('barrage.share.title'));
  await captureScreen(page, 'barrage-share');
  await dismissSheet(page);
  await scrollToText(page, 'barrage.fixtures.own');
  await captureScreen(page, 'barrage-own-fixtures');
  await scrollToText(page, 'barrage.fixtures.others');
  await captureScreen(page, 'barrage-fixtures');
  await getButton(page, matchPrefix(translate('barrage.fixtures.addScoreWith', {name: ''})))
    .first()
    .click();
  await pickScores(page, '6–4', '6–3');
  await captureScreen(page, 'match-form-fixture');
});

test('a closed season', async ({page}) => {
  await signIn(page, TEST_LOGIN);
  await openMyDivision(page);
  await tapButton(page, matchPrefix(`${translate('barrage.season')}:`));
  await captureScreen(page, 'barrage-seasons');
  await tapOption(page, translate('barrage.status.closed'));
  await captureScreen(page, 'barrage-closed');
});

test("the organiser's tools", async ({page}) => {
  await signIn(page, TEST_LOGIN);
  await openMyDivision(page);
  await tapButton(page, translate('barrage.manage.title'));
  await captureScreen(page, 'manage-seasons');
  await tapButton(page, matchPrefix(translate('barrage.close.title')));
  await tapButton(page, translate('barrage.close.title'));
  await captureScreen(page, 'close-season');
  await page.getByRole('switch').click();
  await tapButton(page, translate('barrage.close.title'));
  await captureScreen(page, 'close-season-confirm');
  await dismissSheet(page);
  await tapButton(page, translate('common.back'));
  await tapButton(page, matchPrefix(translate('barrage.manage.players')));
  await captureScreen(page, 'season-players');
  await tapButton(page, /^Maximiliano/);
  await captureScreen(page, 'season-player');
  const fixtureRows = getButton(page, new RegExp(translate('barrage.fixtures.round', {round: ''})));
  await fixtureRows.first().click();
  await captureScreen(page, 'fixture-reopen');
  await dismissSheet(page);
  await fixtureRows.last().click();
  await tapButton(page, translate('barrage.fixtures.recordWalkover'));
  await captureScreen(page, 'fixture-walkover');
  await dismissSheet(page);
  await tapButton(page, translate('barrage.withdrawal.action'));
  await captureScreen(page, 'season-player-withdraw');
});

test('between two seasons', async ({page}) => {
  const {ana, tom, marta, path, createConfirmedResult} = await createActiveSeason();
  await createConfirmedResult(ana, tom);
  await ana.post(`${path}/players/${marta.id}/withdraw`);
  await signIn(page, ana);
  await ana.post(`${path}/close`);
  await openMyDivision(page);
  await captureScreen(page, 'barrage-next-season');
  await tapButton(page, /^Tom Berg 6/);
  await getText(page, translate('errors.match_frozen')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'match-detail-frozen');
});

test('no season', async ({page}) => {
  await signIn(page, (await createSeasonClub()).tom);
  await openGroupBarrage(page);
  await captureScreen(page, 'barrage-empty');
});

const UNLOADED_STATES = {
  loading: (page: Page) => stallRequests(page, /\/seasons/),
  failed: (page: Page) => failRequests(page, /\/seasons/),
  offline: (page: Page) => setOnline(page, false),
};

for (const [stateName, blockRequests] of Object.entries(UNLOADED_STATES)) {
  test(`the barrage while ${stateName}`, async ({page}) => {
    await signIn(page, TEST_LOGIN);
    await blockRequests(page);
    await openMyDivision(page);
    await captureScreen(page, `barrage-${stateName}`);
  });
}
