import {expect, test} from '@playwright/test';
import {
  createMiddayGroup,
  createTestReservation,
  getMiddayTimeZone,
  getReservation,
} from '../dev/testing/courtFixtures';
import {createTestGroup} from '../dev/testing/groupFixtures';
import {createTestUser} from '../dev/testing/testUser';
import {getButton, getField, getText, tapButton, tapOption} from './support/app';
import {getFreeSlot, openAgenda} from './support/courts';

/** Ends on the sheet that asks the admin to cancel the member's booking. */
async function submitBlockOverBooking(page) {
  const {admin, member, court, today} = await createMiddayGroup();
  await createTestReservation(member, court, `${today} 20:00-21:00`);
  await openAgenda(page, admin);
  await getFreeSlot(page, '19:00').click();
  await tapButton(page, 'Block the court instead');
  await tapButton(page, 'Rain');
  await tapButton(page, 'Block court');
  await expect(getText(page, 'Cancel 1 booking?')).toBeVisible();
  return {member, court, today};
}

test('an admin adds the first court, which closes at 24:00', async ({page}) => {
  const admin = await createTestUser();
  await createTestGroup(admin, [], {timeZone: getMiddayTimeZone()});
  await openAgenda(page, admin);

  await tapButton(page, 'Add a court');
  await getField(page, 'Name').fill('Centre');
  await tapButton(page, 'Closes, 22:00');
  await tapOption(page, '24:00');
  await tapButton(page, 'Save court');

  await expect(getFreeSlot(page, '23:30')).toBeVisible();
});

test('a block shows the booking under it before cancelling it', async ({page}) => {
  await submitBlockOverBooking(page);

  await expect(page.getByRole('dialog')).toContainText('Tom Berg');
  await tapButton(page, 'Cancel and block');

  await expect(getButton(page, 'Blocked · Rain 19:00–22:00')).toBeVisible();
});

test('a block asks again when a booking arrives during its confirmation', async ({page}) => {
  const {member, court, today} = await submitBlockOverBooking(page);
  await createTestReservation(member, court, `${today} 21:00-22:00`);

  await tapButton(page, 'Cancel and block');

  await expect(getText(page, 'Cancel 2 bookings?')).toBeVisible();
});

test('deactivation shows the future bookings before cancelling them', async ({page}) => {
  const {admin, member, court, today} = await createMiddayGroup();
  const booking = await createTestReservation(member, court, `${today} 20:00-21:00`);
  await openAgenda(page, admin);
  await tapButton(page, 'Manage group');
  await tapButton(page, /^Courts/);
  await tapButton(page, /^Court 1/);

  await tapButton(page, 'Deactivate court');
  await expect(page.getByRole('dialog')).toContainText('Tom Berg');
  await tapButton(page, 'Deactivate');

  await expect(getText(page, 'Deactivated')).toBeVisible();
  expect((await getReservation(member, booking)).status).toBe('cancelled');
});

test('a longer booking limit adds a duration to the slot sheet', async ({page}) => {
  await openAgenda(page, (await createMiddayGroup()).admin);
  await tapButton(page, 'Manage group');
  await tapButton(page, /^Booking rules/);

  await tapButton(page, 'Increase Longest booking');
  await tapButton(page, 'Save rules');
  await tapButton(page, 'Back');
  await getFreeSlot(page, '14:00').click();

  await expect(page.getByRole('radio')).toHaveText(['30 min', '1 hour', '1 h 30', '2 hours']);
});
