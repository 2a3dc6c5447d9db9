import {expect, type Page} from '@playwright/test';
import type {Credentials} from '@tramline/domain';
import moment from 'moment';
import {getButton, signIn, tapButton, tapTab} from './app';
import {LANGUAGE} from './device';
import {translate} from './translate';

/** Signs in and opens the Agenda tab of Lakeside Tennis. */
export async function openAgenda(page: Page, credentials: Credentials) {
  await signIn(page, credentials);
  await tapTab(page, translate('tabs.groups'));
  await tapButton(page, /^Lakeside Tennis/);
  await tapTab(page, translate('groups.tabs.agenda'));
}

export function getDayCell(page: Page, date: string) {
  const day = moment.utc(date).locale(LANGUAGE === 'pt' ? 'pt-br' : 'en');
  return getButton(page, day.format(translate('dates.longDayFormat')));
}

export function getFreeSlot(page: Page, time: string) {
  return getButton(page, translate('agenda.freeAt', {time}));
}

export async function waitForSheetToClose(page: Page) {
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
