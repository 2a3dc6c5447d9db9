import {test} from '@playwright/test';
import {TEST_LOGIN} from '../../dev/seed/logins';
import {createGroupWithMember} from '../../dev/testing/groupFixtures';
import {createTestUser} from '../../dev/testing/testUser';
import {
  dismissSheet,
  failRequests,
  getField,
  matchPrefix,
  setOnline,
  stallRequests,
  tapButton,
  tapOption,
  tapTab,
} from '../support/app';
import {openGroupHome, openGroups} from '../support/groups';
import {captureScreen} from '../support/screenshots';
import {translate} from '../support/translate';

function tapGroupTab(page, tab: string) {
  return tapTab(
    page.getByRole('tablist', {name: translate('groups.tabsLabel')}),
    translate(`groups.tabs.${tab}`),
  );
}

test('groups', async ({page}) => {
  await openGroups(page, TEST_LOGIN);
  await captureScreen(page, 'groups');
  await tapButton(page, matchPrefix('Hill Park Club'));
  await captureScreen(page, 'groups-pending');
  await dismissSheet(page);
  const searchField = getField(page, translate('groups.searchLabel'));
  await searchField.fill('ra');
  await captureScreen(page, 'groups-search');
  await searchField.fill('Wimbledon');
  await captureScreen(page, 'groups-no-results');
  await searchField.clear();
  await setOnline(page, false);
  await captureScreen(page, 'groups-offline');
});

test('group home', async ({page}) => {
  await openGroupHome(page, TEST_LOGIN);
  await captureScreen(page, 'group-ranking');
  await tapButton(page, translate('groups.ranking.rulesTitle'));
  await captureScreen(page, 'group-ranking-rules');
  await dismissSheet(page);
  await tapGroupTab(page, 'matches');
  await captureScreen(page, 'group-matches');
  await tapGroupTab(page, 'members');
  await captureScreen(page, 'group-members');
  await page.getByRole('textbox').fill('Roger');
  await captureScreen(page, 'group-members-no-results');
});

for (const [state, interceptRequests] of Object.entries({
  loading: stallRequests,
  failed: failRequests,
})) {
  test(`groups ${state}`, async ({page}) => {
    await interceptRequests(page, /api\/(public-groups|groups\/.*\/(ranking|requests|invite))/);
    await openGroups(page, TEST_LOGIN);
    await captureScreen(page, `groups-${state}`);
    await tapButton(page, matchPrefix('Lakeside Tennis'));
    await captureScreen(page, `group-ranking-${state}`);
    await tapButton(page, matchPrefix(translate('groupAdmin.title')));
    await captureScreen(page, `manage-group-${state}`);
  });
}

test('a new group', async ({page}) => {
  await openGroups(page, await createTestUser());
  await captureScreen(page, 'groups-empty');
  await tapButton(page, translate('groups.startGroup'));
  await getField(page, translate('groupAdmin.form.city')).fill('Florianópolis');
  await tapButton(page, translate('groups.create'));
  await captureScreen(page, 'group-form-invalid');
  await getField(page, translate('groupAdmin.form.name')).fill(
    'Associação dos Tenistas Amadores da Lagoa da Conceição',
  );
  await tapOption(page, translate('groups.visibility.private.label'));
  await captureScreen(page, 'group-form');
  await tapButton(page, translate('groups.create'));
  await captureScreen(page, 'group-new');
  await tapGroupTab(page, 'matches');
  await captureScreen(page, 'group-matches-empty');
  await tapButton(page, translate('common.back'));
  await captureScreen(page, 'groups-long-name');
});

test('an invite code', async ({page}) => {
  const {admin, path} = await createGroupWithMember(undefined, {visibility: 'private'});
  await openGroups(page, await createTestUser());
  await tapButton(page, translate('groups.useInviteCode'));
  await captureScreen(page, 'join-group');
  const codeField = getField(page, translate('groups.join.code'));
  await codeField.fill('K7QM 4XP0');
  await captureScreen(page, 'join-group-unknown');
  await codeField.fill((await admin.get(`${path}/invite`)).body.code);
  await captureScreen(page, 'join-group-found');
});

test('a member who loses access', async ({page}) => {
  const {admin, member, path} = await createGroupWithMember(undefined, {visibility: 'private'});
  await openGroupHome(page, member);
  await captureScreen(page, 'group-ranking-empty');
  await admin.delete(`${path}/members/${member.id}`);
  await tapButton(page, translate('common.back'));
  await tapButton(page, matchPrefix('Lakeside Tennis'));
  await captureScreen(page, 'group-no-access');
});
