import {createMiddayGroup, createTestReservation} from '@dev/testing/courtFixtures';
import {pressControl, renderSignedInApp} from '@dev/testing/renderApp';
import {screen} from '@testing-library/react-native';

async function openSlotSheet(user, time: string) {
  const phone = await renderSignedInApp(user);
  await pressControl('Groups', 'tab');
  await pressControl(/Lakeside Tennis/);
  await pressControl('Agenda', 'tab');
  await pressControl(`${time}, free`);
  return phone;
}

it('warns before a booking that cannot be cancelled', async () => {
  await openSlotSheet((await createMiddayGroup()).member, '13:30');

  expect(await screen.findByText(/you won't be able to cancel it/)).toBeOnTheScreen();
});

it('disables booking once the quota is full', async () => {
  const {member, court, today} = await createMiddayGroup();
  await createTestReservation(member, court, `${today} 19:00-20:00`);
  await createTestReservation(member, court, `${today} 20:00-21:00`);

  await openSlotSheet(member, '18:00');

  expect(await screen.findByRole('button', {name: 'Book court', disabled: true})).toBeOnTheScreen();
});

it('confirms the stored booking when Retry follows a lost response', async () => {
  const phone = await openSlotSheet((await createMiddayGroup()).member, '18:00');
  let postCount = 0;
  phone.interceptRequest = async ({path}, forwardRequest) => {
    const result = await forwardRequest();
    const isLost = path === '/reservations' && ++postCount === 1;
    return isLost ? {error: {status: null, code: 'timeout'}} : result;
  };
  await pressControl('Book court');

  await pressControl('Retry');

  expect(await screen.findByText('Court 1 is yours, 18:00–19:00.')).toBeOnTheScreen();
});
