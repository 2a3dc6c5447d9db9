import type {Page} from '@playwright/test';
import {getButton, getField, matchPrefix, tapButton} from './app';
import {translate} from './translate';

export function getMatchCards(page: Page) {
  return getButton(page, / (beat|lost to|vence(u|ram)|perde(u|ram) para) .* · /);
}

export async function addGuest(page: Page, slotLabel: string, name: string) {
  await tapButton(page, slotLabel);
  await getField(page, translate('matchForm.searchPlayers')).fill(name);
  await tapButton(page, matchPrefix(translate('matchForm.addGuest', {name})));
  await getButton(page, translate('matchForm.changePlayer', {name})).waitFor();
}

export async function pickScores(page: Page, ...scores: string[]) {
  for (const score of scores) {
    await tapButton(page, score);
  }
}

/** Ends on Match detail. */
export async function logGuestMatch(page: Page, guestName: string, ...scores: string[]) {
  await tapButton(page, translate('tabs.addMatch'));
  await addGuest(page, translate('matchForm.positions.opponent.add'), guestName);
  await pickScores(page, ...scores);
  await tapButton(page, translate('matchForm.save'));
  await getButton(page, translate('matchDetail.rematch')).waitFor();
}
