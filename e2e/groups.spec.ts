import {expect, test} from '@playwright/test';
import {createApplicant, createGroupWithMember, findOwnGroup} from '../dev/testing/groupFixtures';
import {createTestUser} from '../dev/testing/testUser';
import {getButton, getField, getText, signIn, tapButton, tapOption, tapTab} from './support/app';
import {openGroupHome, openGroups, openManageGroup} from './support/groups';

test('an approved request puts the group under My groups, with its ranking', async ({
  page,
  browser,
}) => {
  const name = `Club ${crypto.randomUUID().slice(0, 8)}`;
  const {admin} = await createGroupWithMember(undefined, {name});
  await openGroups(page, await createTestUser({displayName: 'Rui Matos'}));
  await getField(page, 'Search by name or city').fill(name);
  await tapButton(page, `Request to join ${name}`);
  await expect(getButton(page, new RegExp(`^${name}`))).toContainText('Pending');

  const adminPage = await browser.newPage();
  await openManageGroup(adminPage, admin, name);
  await tapButton(adminPage, 'Approve Rui Matos');
  await expect(getText(adminPage, 'Nobody is waiting')).toBeVisible();
  await adminPage.close();

  await page.reload();
  await tapTab(page, 'Groups');
  await expect(getText(page, 'My groups')).toBeVisible();
  await tapButton(page, new RegExp(`^${name}.*Ranking`));
  await expect(page.getByRole('tab', {name: 'Ranking', selected: true})).toBeVisible();
  await expect(getButton(page, /^Rui Matos, 1st, 0 points/)).toBeVisible();
});

test('a player creates a private group and finds its invite code', async ({page}) => {
  await openGroups(page, await createTestUser());
  await tapButton(page, 'Start a group');
  await getField(page, 'Group name').fill('Night Owls');
  await getField(page, 'City').fill('Recife');
  await tapOption(page, 'Private');

  await tapButton(page, 'Create group');
  await tapButton(page, 'Invite players');

  await expect(getText(page, /^[A-Z\d]{4} [A-Z\d]{4}$/)).toBeVisible();
  await expect(getButton(page, /^Group settings/)).toContainText('Private');
});

test('a typed invite code sends a request to a private group', async ({page}) => {
  const {admin, path} = await createGroupWithMember(undefined, {visibility: 'private'});
  const {code} = (await admin.get(`${path}/invite`)).body;
  await openGroups(page, await createTestUser());
  await tapButton(page, 'Use an invite code');

  await getField(page, 'Invite code').fill(`${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase());
  await tapButton(page, 'Request to join');

  await expect(getButton(page, /^Lakeside Tennis/)).toContainText('Pending');
});

test('correcting an unknown invite code clears its error', async ({page}) => {
  const {admin, path} = await createGroupWithMember();
  await openGroups(page, await createTestUser());
  await tapButton(page, 'Use an invite code');
  await getField(page, 'Invite code').fill('00000000');
  await expect(page.getByRole('alert')).toContainText('No group has this code');

  await getField(page, 'Invite code').fill((await admin.get(`${path}/invite`)).body.code);

  await expect(getText(page, 'An admin approves your request before you join.')).toBeVisible();
});

test('an applicant withdraws their request', async ({page}) => {
  const {group} = await createGroupWithMember();
  await openGroups(page, await createApplicant(group.id));

  await tapButton(page, /^Lakeside Tennis/);
  await tapButton(page, 'Withdraw request');

  await expect(getButton(page, 'Start a group')).toBeVisible();
});

test('"Approve all" skips a withdrawn request and one that the admin has not seen', async ({
  page,
}) => {
  const {admin, group, path} = await createGroupWithMember();
  const withdrawnApplicant = await createApplicant(group.id, 'Rui Matos');
  await createApplicant(group.id, 'Sara Klein');
  await openManageGroup(page, admin);
  await tapButton(page, 'Approve all');
  await withdrawnApplicant.delete(`${path}/requests`);
  await createApplicant(group.id, 'Omar Haddad');

  await tapButton(page, 'Approve 2 players');

  await expect(getButton(page, 'Approve Omar Haddad')).toBeVisible();
  await expect(getButton(page, /^Members/)).toContainText('3 members');
});

test('an admin renames the group', async ({page}) => {
  await openManageGroup(page, (await createGroupWithMember()).admin);
  await tapButton(page, /^Group settings/);

  await getField(page, 'Group name').fill('Night Owls');
  await tapButton(page, 'Save');
  await tapButton(page, 'Back');

  await expect(page.getByRole('heading', {name: 'Night Owls'})).toBeVisible();
});

test('an admin replaces the invite code', async ({page}) => {
  const {admin, path} = await createGroupWithMember();
  await openManageGroup(page, admin);

  await tapButton(page, 'Replace invite code');
  await tapButton(page, 'Replace code');

  await getText(page, 'The new code is ready to share').waitFor();
  const {code} = (await admin.get(`${path}/invite`)).body;
  await expect(getText(page, `${code.slice(0, 4)} ${code.slice(4)}`)).toBeVisible();
});

test('an admin grants a permission', async ({page}) => {
  const {admin, member, group} = await createGroupWithMember();
  await openManageGroup(page, admin);
  await tapButton(page, /^Members/);
  await tapButton(page, /^Tom Berg/);

  await page.getByRole('switch', {name: 'Manage courts'}).click();
  await tapButton(page, 'Save');

  await expect(getText(page, 'Organiser')).toBeVisible();
  expect((await findOwnGroup(member, group.id)).permissions).toEqual(['manage_courts']);
});

test('an admin removes a member', async ({page}) => {
  await openManageGroup(page, (await createGroupWithMember()).admin);
  await tapButton(page, /^Members/);
  await tapButton(page, /^Tom Berg/);

  await tapButton(page, 'Remove from group');
  await tapButton(page, 'Remove member');

  await expect(getField(page, 'Search 1 member')).toBeVisible();
});

test('a member leaves and returns to Groups', async ({page}) => {
  await openGroupHome(page, (await createGroupWithMember()).member);
  await tapButton(page, 'About this group');

  await tapButton(page, 'Leave group');
  await tapButton(page, 'Leave');

  await expect(getButton(page, 'Start a group')).toBeVisible();
});

test('an old notification tells a removed member that they have no access', async ({page}) => {
  const {admin, member, path} = await createGroupWithMember();
  await admin.delete(`${path}/members/${member.id}`);
  await signIn(page, member);
  await tapButton(page, /^Notifications/);

  await tapButton(page, /Welcome to Lakeside Tennis/);

  await expect(getText(page, "You don't have access to this.")).toBeVisible();
});
