import {test, type Page} from '@playwright/test';
import {createTestGroup} from '../../dev/testing/groupFixtures';
import {createSeasonClub} from '../../dev/testing/seasonFixtures';
import {createTestUser} from '../../dev/testing/testUser';
import {dismissSheet, getButton, getField, matchPrefix, signIn, tapButton} from '../support/app';
import {captureScreen} from '../support/screenshots';
import {dragPlayer, openGroupBarrage} from '../support/seasons';
import {translate} from '../support/translate';

const FIRST_NAMES = 'Ana Tom Marta João Iris Leo Nina Caio Eva Yuki Hugo Maximiliano'.split(' ');
const LAST_NAMES = 'Ribeiro Berg Silva Prado Chen Costa Okafor Lind Mori Albuquerque'.split(' ');

async function submitSettings(page: Page) {
  await getField(page, translate('seasonForm.name')).fill('Autumn Ladder');
  await tapButton(page, translate('seasonForm.toPlayers'));
}

test('a first season', async ({page}) => {
  const {ana, iris} = await createSeasonClub(undefined, 2);
  await signIn(page, ana);
  await openGroupBarrage(page);
  await captureScreen(page, 'barrage-empty-organiser');
  await tapButton(page, translate('barrage.manage.newSeason'));
  await tapButton(page, translate('seasonForm.toPlayers'));
  await captureScreen(page, 'season-form-settings');
  await submitSettings(page);
  await tapButton(page, translate('seasonForm.choosePlayers'));
  await captureScreen(page, 'season-form-choose');
  await dismissSheet(page);
  await tapButton(page, translate('seasonForm.movePlayer', {name: 'Tom Berg'}));
  await captureScreen(page, 'season-form-move');
  await dismissSheet(page);
  await dragPlayer(page, iris.id, -29);
  await captureScreen(page, 'season-form-drag');
  await page.mouse.up();
  await tapButton(page, translate('seasonForm.toReview'));
  await tapButton(page, translate('seasonForm.saveDraft'));
  await tapButton(page, /^Autumn Ladder/);
  await captureScreen(page, 'season-form-draft');
});

test('10 divisions of 12', async ({page}) => {
  const names = LAST_NAMES.flatMap(lastName => FIRST_NAMES.map(name => `${name} ${lastName}`));
  const [admin, ...members] = await Promise.all(
    names.map((displayName, index) =>
      createTestUser({displayName, startingLevel: (20 + ((index * 7 + 5) % 31)) / 10}),
    ),
  );
  await createTestGroup(admin, members);
  await signIn(page, admin);
  await openGroupBarrage(page);
  await tapButton(page, translate('barrage.manage.newSeason'));
  await submitSettings(page);
  await getButton(page, matchPrefix(translate('seasonForm.movePlayer', {name: ''}).split(' ')[0]))
    .first()
    .hover();
  await page.mouse.wheel(0, 4_000);
  await captureScreen(page, 'season-form-players-large');
  await tapButton(page, translate('seasonForm.toReview'));
  await captureScreen(page, 'season-form-review');
  await tapButton(page, translate('seasonForm.start'));
  await getButton(page, translate('barrage.myDivision')).waitFor();
  await captureScreen(page, 'barrage-large');
  await tapButton(page, translate('barrage.manage.title'));
  await captureScreen(page, 'manage-seasons-large');
});
