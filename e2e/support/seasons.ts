import {expect, type Page} from '@playwright/test';
import {getButton, matchPrefix, tapButton, tapTab} from './app';
import {translate} from './translate';

export function openMyDivision(page: Page) {
  return tapButton(page, matchPrefix(translate('barrage.myDivision')));
}

/** The way in for a member who has no division. */
export async function openGroupBarrage(page: Page) {
  await tapTab(page, translate('tabs.groups'));
  await tapButton(page, /^Lakeside Tennis/);
  await tapButton(page, matchPrefix(translate('barrage.title')));
}

/** Presses a player's handle and moves the pointer by `distance` points, without releasing it. */
export async function dragPlayer(page: Page, profileId: string, distance: number) {
  const handle = page.getByTestId(`drag-handle-${profileId}`);
  await handle.hover();
  const {x, y, width, height} = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + distance, {steps: 30});
}

export function expectStandings(page: Page, expectedNames: string[]) {
  return expect(getButton(page, /^\d+\w\w, .* Points/)).toContainText(expectedNames);
}
