import {test} from '@playwright/test';
import {TEST_LOGIN} from '../../dev/seed/logins';
import {
  dismissSheet,
  failRequests,
  getButton,
  getField,
  signIn,
  stallRequests,
  submitSignIn,
  tapButton,
  tapOption,
  tapTab,
} from '../support/app';
import {getMatchCards, logGuestMatch} from '../support/matches';
import {captureScreen} from '../support/screenshots';
import {translate} from '../support/translate';

test('history and filters', async ({page}) => {
  await signIn(page, TEST_LOGIN);
  await captureScreen(page, 'home');
  await tapTab(page, translate('history.title'));
  await captureScreen(page, 'history');
  await tapButton(page, translate('history.filterTitle'));
  await tapOption(page, translate('match.format.singles'));
  await tapOption(page, translate('history.friendlies'));
  await captureScreen(page, 'history-filters');
  await dismissSheet(page);
  await getMatchCards(page).first().click();
  await captureScreen(page, 'match-detail');
  await tapButton(page, translate('common.delete'));
  await captureScreen(page, 'match-detail-delete');
  await tapButton(page, translate('common.cancel'));
  await tapButton(page, translate('common.back'));
  await tapButton(page, translate('history.search'));
  await getField(page, translate('history.searchLabel')).fill('Roger');
  await captureScreen(page, 'history-no-results');
});

for (const [state, interceptRequests] of Object.entries({
  loading: stallRequests,
  failed: failRequests,
})) {
  test(`history ${state}`, async ({page}) => {
    await interceptRequests(page, /api\/(matches|me\/)/);
    await submitSignIn(page, TEST_LOGIN);
    await getButton(page, translate('tabs.addMatch')).waitFor();
    await captureScreen(page, `home-${state}`);
    await tapTab(page, translate('history.title'));
    await captureScreen(page, `history-${state}`);
  });
}

test('a save that does not get through', async ({page}) => {
  await signIn(page, TEST_LOGIN);
  await failRequests(page, /api\/matches$/);
  await logGuestMatch(page, 'Sofia Brandt', '6–4', '6–3');
  await captureScreen(page, 'match-detail-retry');
});

test('a rejected match', async ({page}) => {
  await signIn(page, TEST_LOGIN);
  await page.route(/api\/matches$/, route =>
    route.fulfill({status: 403, json: {error: {code: 'not_group_member'}}}),
  );
  await logGuestMatch(page, 'Sofia Brandt', '6–4', '6–3');
  await captureScreen(page, 'match-detail-needs-attention');
  await tapButton(page, translate('matchDetail.fixMatch'));
  await captureScreen(page, 'match-form-rejected');
});
