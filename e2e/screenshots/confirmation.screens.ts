import {test} from '@playwright/test';
import {TEST_LOGIN} from '../../dev/seed/logins';
import {createPendingMatch} from '../../dev/testing/matchFixtures';
import {createTestUser} from '../../dev/testing/testUser';
import {dismissSheet, matchPrefix, setOnline, signIn, tapButton} from '../support/app';
import {getMatchCards} from '../support/matches';
import {captureScreen} from '../support/screenshots';
import {translate} from '../support/translate';

test('a result to confirm', async ({page}) => {
  await signIn(page, (await createPendingMatch()).opponent);
  await getMatchCards(page).click();
  await captureScreen(page, 'match-detail-to-confirm');
  await tapButton(page, translate('confirmation.dispute'));
  await captureScreen(page, 'match-detail-dispute');
  await dismissSheet(page);
  await setOnline(page, false);
  await captureScreen(page, 'match-detail-to-confirm-offline');
});

test('a disputed result', async ({page}) => {
  const {author, opponent, path} = await createPendingMatch();
  await opponent.post(`${path}/dispute`, {version: 1, reason: 'The second set was 7–5'});
  await signIn(page, author);
  await getMatchCards(page).click();
  await captureScreen(page, 'match-detail-disputed');
});

test('inbox', async ({page}) => {
  await signIn(page, TEST_LOGIN);
  await tapButton(page, matchPrefix(translate('inbox.title')));
  await captureScreen(page, 'inbox');
});

test('empty inbox', async ({page}) => {
  await signIn(page, await createTestUser());
  await tapButton(page, translate('inbox.title'));
  await captureScreen(page, 'inbox-empty');
});
