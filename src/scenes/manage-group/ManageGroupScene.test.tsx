import {createGroupWithMember, grantTestAccess} from '@dev/testing/groupFixtures';
import {pressControl, renderSignedInApp} from '@dev/testing/renderApp';
import {screen, waitFor} from '@testing-library/react-native';

const CONTROLS = [
  'Share invite code',
  'Members',
  'Courts',
  'Barrage seasons',
  'Booking rules',
  'Group settings',
];

async function openManageGroup(user) {
  const phone = await renderSignedInApp(user);
  await pressControl('Groups', 'tab');
  await pressControl(/^Lakeside Tennis/);
  await pressControl(/^(Manage group|About this group)/);
  await screen.findByRole('button', {name: 'Leave group'});
  await waitFor(() => expect(screen.queryAllByRole('progressbar')).toHaveLength(0));
  return phone;
}

function listShownControls() {
  return CONTROLS.filter(name => screen.queryByRole('button', {name: new RegExp(`^${name}`)}));
}

it.each([
  [{permissions: []}, []],
  [{permissions: ['manage_members']}, ['Members']],
  [{permissions: ['manage_courts']}, ['Courts']],
  [{permissions: ['manage_barrage']}, ['Barrage seasons']],
  [{role: 'admin'}, CONTROLS],
])('shows a member with %j the controls %j', async (access, expectedControls) => {
  const {admin, member, group} = await createGroupWithMember();
  await grantTestAccess(group.id, admin, member, access);

  await openManageGroup(member);

  expect(listShownControls()).toEqual(expectedControls);
});

it('shares the invite code with its link', async () => {
  const {admin, path} = await createGroupWithMember();
  const {code} = (await admin.get(`${path}/invite`)).body;
  const phone = await openManageGroup(admin);

  await pressControl('Share invite code');

  expect(phone.sharing.shareText).toHaveBeenCalledWith(
    `Join Lakeside Tennis on Tramline with the invite code ${code.slice(0, 4)} ${code.slice(4)}, or open tramline://invite/${code}`,
  );
});

it('asks the last admin to choose another admin before leaving', async () => {
  await openManageGroup((await createGroupWithMember()).admin);

  await pressControl('Leave group');

  expect(await screen.findByRole('button', {name: 'Choose an admin'})).toBeOnTheScreen();
});

it('offers a member with manage_members no action on an admin', async () => {
  const {admin, member, group} = await createGroupWithMember();
  await grantTestAccess(group.id, admin, member, {permissions: ['manage_members']});
  await openManageGroup(member);
  await pressControl(/^Members/);

  await pressControl(/Ana Ribeiro/);

  await screen.findByText('Only an admin can remove another admin.');
  expect(screen.queryAllByRole('button', {name: /^(Save|Remove from group)$/})).toHaveLength(0);
});
