import type {Page} from '@playwright/test';
import type {Credentials} from '@tramline/domain';
import {matchPrefix, signIn, tapButton, tapTab} from './app';
import {translate} from './translate';

export async function openGroups(page: Page, credentials: Credentials) {
  await signIn(page, credentials);
  await tapTab(page, translate('tabs.groups'));
}

export async function openGroupHome(
  page: Page,
  credentials: Credentials,
  groupName = 'Lakeside Tennis',
) {
  await openGroups(page, credentials);
  await tapButton(page, matchPrefix(groupName));
}

export async function openManageGroup(page: Page, credentials: Credentials, groupName?: string) {
  await openGroupHome(page, credentials, groupName);
  await tapButton(page, matchPrefix(translate('groupAdmin.title')));
}
