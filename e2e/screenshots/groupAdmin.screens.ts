import {test} from '@playwright/test';
import {SEED_PASSWORD, TEST_LOGIN} from '../../dev/seed/logins';
import {createApplicant, createGroupWithMember} from '../../dev/testing/groupFixtures';
import {dismissSheet, matchPrefix, setOnline, tapButton} from '../support/app';
import {openGroupHome, openManageGroup} from '../support/groups';
import {captureScreen} from '../support/screenshots';
import {translate} from '../support/translate';

async function captureSheet(page, buttonName: string, screenName: string) {
  await tapButton(page, buttonName);
  await captureScreen(page, screenName);
  await dismissSheet(page);
}

test('manage group', async ({page}) => {
  await openManageGroup(page, TEST_LOGIN);
  await captureScreen(page, 'manage-group');
  await captureSheet(
    page,
    translate('groupAdmin.requests.label.reject', {name: 'Rui Matos'}),
    'manage-group-reject',
  );
  await captureSheet(page, translate('groupAdmin.invite.replace'), 'manage-group-replace-code');
  await captureSheet(page, translate('groups.leave.action'), 'manage-group-last-admin');
  await tapButton(page, matchPrefix(translate('groupAdmin.form.editTitle')));
  await captureScreen(page, 'group-settings');
  await tapButton(page, translate('common.close'));
  await setOnline(page, false);
  await captureScreen(page, 'manage-group-offline');
});

test('manage members', async ({page}) => {
  await openManageGroup(page, TEST_LOGIN);
  await tapButton(page, matchPrefix(translate('groups.tabs.members')));
  await tapButton(page, matchPrefix('Ana Ribeiro'));
  await captureScreen(page, 'manage-member-last-admin');
  await dismissSheet(page);
  await page.getByRole('textbox').fill('ma');
  await captureScreen(page, 'manage-members');
  await tapButton(page, matchPrefix('Marta Silva'));
  await captureScreen(page, 'manage-member');
  await tapButton(page, translate('groupAdmin.members.remove'));
  await page.getByText(translate('groupAdmin.members.removeMessage')).waitFor();
  await captureScreen(page, 'manage-member-remove');
});

test('many entry requests', async ({page}) => {
  const {admin, group} = await createGroupWithMember(undefined, {name: 'Zona Sul'});
  const names = [
    'Maximiliano de Albuquerque Vasconcellos',
    'Rui Matos',
    'Sara Klein',
    'Omar Haddad',
    'Greta Holm',
  ];
  for (const name of names) {
    await createApplicant(group.id, name);
  }
  await openManageGroup(page, admin, 'Zona Sul');
  await captureScreen(page, 'manage-group-many-requests');
  await tapButton(page, translate('groupAdmin.requests.approveAll'));
  await captureScreen(page, 'manage-group-approve-all');
  await tapButton(page, translate('groupAdmin.requests.approveCount', {count: names.length}));
  await page.getByText(translate('groupAdmin.requests.emptyTitle')).waitFor();
  await captureScreen(page, 'manage-group-no-requests');
});

test('a member with permissions', async ({page}) => {
  await openManageGroup(page, {email: 'marta@example.com', password: SEED_PASSWORD});
  await captureScreen(page, 'manage-group-organiser');
});

test('a regular member', async ({page}) => {
  await openGroupHome(page, TEST_LOGIN, 'Sunday Doubles');
  await tapButton(page, translate('groups.about.title'));
  await captureScreen(page, 'about-group');
  await captureSheet(page, translate('groups.leave.action'), 'about-group-leave');
});
