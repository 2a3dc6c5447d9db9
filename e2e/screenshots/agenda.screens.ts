import {test} from '@playwright/test';
import moment from 'moment';
import {TEST_LOGIN} from '../../dev/seed/logins';
import {createMiddayGroup, createTestReservation, postBlock} from '../../dev/testing/courtFixtures';
import {
  dismissSheet,
  failRequests,
  getButton,
  matchPrefix,
  setOnline,
  signIn,
  stallRequests,
  tapButton,
  tapTab,
} from '../support/app';
import {getDayCell, getFreeSlot, openAgenda, waitForSheetToClose} from '../support/courts';
import {captureScreen} from '../support/screenshots';
import {translate} from '../support/translate';

test('agenda and slot sheet', async ({page}) => {
  await openAgenda(page, TEST_LOGIN);
  await captureScreen(page, 'agenda-today');
  await getDayCell(page, moment().add(1, 'day').format('YYYY-MM-DD')).click();
  await tapButton(page, 'Court 2');
  await getFreeSlot(page, '16:00').evaluate(element => element.scrollIntoView());
  await captureScreen(page, 'agenda');
  await tapButton(page, matchPrefix(translate('agenda.pickDate')));
  await captureScreen(page, 'agenda-date-picker');
  await dismissSheet(page);
  await getFreeSlot(page, '19:30').click();
  await captureScreen(page, 'booking-sheet');
  await tapButton(page, matchPrefix(translate('agenda.addPlayers')));
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'booking-sheet-players');
  await tapButton(page, translate('common.done'));
  await tapButton(page, matchPrefix(translate('agenda.linkFixture')));
  await captureScreen(page, 'booking-sheet-fixtures');
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'booking-sheet-linked');
});

test('booking for a fixture', async ({page}) => {
  await signIn(page, TEST_LOGIN);
  await tapButton(page, matchPrefix(translate('barrage.myDivision')));
  await getButton(page, matchPrefix(translate('barrage.fixtures.bookWith', {name: ''})))
    .first()
    .click();
  await captureScreen(page, 'agenda-for-fixture');
});

test('my bookings', async ({page}) => {
  await openAgenda(page, TEST_LOGIN);
  await tapButton(page, translate('agenda.myBookings'));
  await captureScreen(page, 'reservations');
  await tapButton(page, matchPrefix(translate('dates.tomorrow')));
  await captureScreen(page, 'reservation-detail');
  await tapButton(page, translate('agenda.cancellation.booking.action'));
  await captureScreen(page, 'reservation-cancel');
});

test('refused bookings', async ({page}) => {
  const {admin, member, court, today} = await createMiddayGroup();
  await openAgenda(page, member);
  await getFreeSlot(page, '13:30').click();
  await captureScreen(page, 'booking-sheet-not-cancellable');
  await createTestReservation(admin, court, `${today} 14:00-15:00`);
  await tapButton(page, translate('agenda.bookCourt'));
  await waitForSheetToClose(page);
  await captureScreen(page, 'agenda-slot-taken');
  await getFreeSlot(page, '18:00').click();
  await setOnline(page, false);
  await captureScreen(page, 'booking-sheet-offline');
  await dismissSheet(page);
  await captureScreen(page, 'agenda-offline');
});

test('a full quota', async ({page}) => {
  const {member, court, today} = await createMiddayGroup();
  await createTestReservation(member, court, `${today} 13:30-14:00`);
  await createTestReservation(member, court, `${today} 18:00-19:00`);
  await openAgenda(page, member);
  await getFreeSlot(page, '14:30').click();
  await captureScreen(page, 'booking-sheet-quota');
  await dismissSheet(page);
  await getButton(page, matchPrefix(translate('agenda.yourBooking')))
    .first()
    .click();
  await captureScreen(page, 'reservation-past-cutoff');
});

test('a finished booking', async ({page}) => {
  const {admin, member, court, today} = await createMiddayGroup();
  const playerIds = [admin.id];
  const {endsAt} = await createTestReservation(member, court, `${today} 20:30-22:00`, {playerIds});
  await page.clock.setSystemTime(new Date(endsAt));
  await openAgenda(page, member);
  await captureScreen(page, 'agenda-closed');
  await tapButton(page, matchPrefix(translate('agenda.yourBooking')));
  await captureScreen(page, 'reservation-finished');
  await tapTab(page, translate('tabs.home'));
  await captureScreen(page, 'home-add-score');
});

test('a cancelled booking', async ({page}) => {
  const {admin, member, court, today} = await createMiddayGroup();
  const {id} = await createTestReservation(member, court, `${today} 18:00-19:00`);
  await postBlock(admin, court, `${today} 14:00`, `${today} 22:00`, {cancelReservationIds: [id]});
  await signIn(page, member);
  await tapButton(page, matchPrefix(translate('inbox.title')));
  await tapButton(page, /Court 1/);
  await captureScreen(page, 'reservation-cancelled');
  await tapButton(page, /^Lakeside Tennis/);
  await captureScreen(page, 'agenda-blocked');
  await tapButton(page, translate('agenda.myBookings'));
  await captureScreen(page, 'reservations-empty');
});

test('a loading agenda', async ({page}) => {
  await stallRequests(page, /\/slots/);
  await openAgenda(page, TEST_LOGIN);
  await captureScreen(page, 'agenda-loading');
});

test('a failed agenda', async ({page}) => {
  await failRequests(page, /\/slots/);
  await openAgenda(page, TEST_LOGIN);
  await captureScreen(page, 'agenda-failed');
});
