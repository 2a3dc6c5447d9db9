import {test} from '@playwright/test';
import {TEST_LOGIN} from '../../dev/seed/logins';
import {
  getField,
  matchPrefix,
  setOnline,
  signIn,
  tapButton,
  tapOption,
  tapTab,
} from '../support/app';
import {pickScores} from '../support/matches';
import {captureScreen} from '../support/screenshots';
import {translate} from '../support/translate';

async function pickMember(page, slotLabel, firstName) {
  await tapButton(page, slotLabel);
  await page.getByRole('dialog').getByRole('button', {name: firstName}).click();
  await page.getByRole('dialog').waitFor({state: 'detached'});
}

test.beforeEach(async ({page}) => {
  await signIn(page, TEST_LOGIN);
  await tapButton(page, translate('tabs.addMatch'));
});

test('singles', async ({page}) => {
  await captureScreen(page, 'match-form');
  await tapButton(page, translate('matchForm.positions.opponent.add'));
  await getField(page, translate('matchForm.searchPlayers')).fill('Joao');
  await captureScreen(page, 'match-form-players');
  await page.getByRole('dialog').getByRole('button', {name: 'João Prado'}).click();
  await pickScores(page, '6–4', '7–6', '7–5');
  await captureScreen(page, 'match-form-complete');
  await tapButton(page, translate('common.close'));
  await captureScreen(page, 'match-form-discard');
  await tapButton(page, translate('common.keepEditing'));
  await tapButton(page, matchPrefix(translate('matchForm.date')));
  await captureScreen(page, 'match-form-date');
});

test('invalid doubles, then a retirement', async ({page}) => {
  await tapOption(page, translate('match.format.doubles'));
  await pickMember(page, translate('matchForm.positions.partner.add'), 'Leo');
  await pickMember(page, translate('matchForm.positions.opponent.add'), 'Tom');
  await pickScores(page, '6–3');
  await getField(page, translate('matchForm.box.games.own', {set: 2})).fill('6');
  await getField(page, translate('matchForm.box.games.opponent', {set: 2})).fill('5');
  await tapButton(page, translate('matchForm.save'));
  await captureScreen(page, 'match-form-invalid');
  await pickMember(page, translate('matchForm.positions.secondOpponent.add'), 'Iris');
  await tapButton(page, translate('matchForm.playerRetired'));
  await tapOption(page, translate('matchForm.opponentRetired'));
  await captureScreen(page, 'match-form-retired');
});

test('five-set doubles, offline', async ({page}) => {
  await tapOption(page, translate('match.format.doubles'));
  await tapButton(page, matchPrefix(translate('matchForm.scoring')));
  await captureScreen(page, 'match-form-scoring');
  await tapOption(page, translate('match.scoring.bo5'));
  await pickMember(page, translate('matchForm.positions.partner.add'), 'Maximiliano');
  await pickMember(page, translate('matchForm.positions.opponent.add'), 'Tom');
  await pickMember(page, translate('matchForm.positions.secondOpponent.add'), 'Iris');
  await pickScores(page, '7–6', '7–5', '4–6', '6–7', '6–8', '6–3', '7–6', '7–4');
  await captureScreen(page, 'match-form-five-sets');
  await setOnline(page, false);
  await tapButton(page, translate('matchForm.save'));
  await captureScreen(page, 'match-detail-waiting');
  await tapButton(page, translate('common.back'));
  await captureScreen(page, 'home-offline');
  await tapTab(page, translate('history.title'));
  await captureScreen(page, 'history-offline');
});
