import {pressControl, renderSignedInApp} from '@dev/testing/renderApp';
import {createActiveSeason} from '@dev/testing/seasonFixtures';
import {screen} from '@testing-library/react-native';

const LINK_NAME = /Counts for the barrage/;

let club;

beforeAll(async () => {
  club = await createActiveSeason();
});

beforeEach(async () => {
  await renderSignedInApp(club.tom);
  await pressControl(/My division/);
  await pressControl('Add score against Marta Silva');
  await screen.findByRole('switch', {name: LINK_NAME, checked: true});
});

async function removeGroup() {
  await pressControl('Group: Lakeside Tennis');
  await pressControl(/No group/, 'radio');
}

it('offers no fixture for doubles', async () => {
  await pressControl('Doubles', 'radio');

  expect(screen.queryByRole('switch', {name: LINK_NAME})).toBeNull();
});

it('drops the link when the group is removed', async () => {
  await removeGroup();

  expect(await screen.findByRole('switch', {name: LINK_NAME})).not.toBeChecked();
});

it("moves the match to the fixture's group when it is linked", async () => {
  await removeGroup();

  await pressControl(LINK_NAME, 'switch');

  expect(screen.getByRole('button', {name: 'Group: Lakeside Tennis'})).toBeOnTheScreen();
});
