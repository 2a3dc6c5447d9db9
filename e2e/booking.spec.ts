import {expect, test} from '@playwright/test';
import moment from 'moment';
import {
  createGroupWithCourt,
  createMiddayGroup,
  createTestCourt,
  createTestReservation,
  getMiddayTimeZone,
  postBlock,
} from '../dev/testing/courtFixtures';
import {createActiveSeason} from '../dev/testing/seasonFixtures';
import {getButton, getText, setOnline, signIn, tapButton, tapTab} from './support/app';
import {getDayCell, getFreeSlot, openAgenda} from './support/courts';

test('books a free slot in two taps, and shows it on Home', async ({page}) => {
  await openAgenda(page, (await createMiddayGroup()).member);

  await getFreeSlot(page, '18:00').click();
  await tapButton(page, 'Book court');

  await expect(getButton(page, 'Your booking 18:00–19:00')).toBeVisible();
  await tapTab(page, 'Home');
  await expect(getText(page, 'Today, 18:00–19:00')).toBeVisible();
});

test('rejects 18:30–19:30 once another member has booked 18:00–19:00', async ({page}) => {
  const {admin, member, court, today} = await createMiddayGroup();
  await openAgenda(page, member);
  await getFreeSlot(page, '18:30').click();
  await expect(getText(page, '18:30–19:30')).toBeVisible();

  await createTestReservation(admin, court, `${today} 18:00-19:00`);
  await tapButton(page, 'Book court');

  await expect(getText(page, 'That time was just taken. Pick another slot.')).toBeVisible();
  await expect(getButton(page, 'Ana Ribeiro 18:00–19:00')).toBeVisible();
  expect((await member.get('/me/reservations')).body.items).toEqual([]);
});

test('a booked slot shows who holds it and until when', async ({page}) => {
  const {admin, member, court, today} = await createMiddayGroup();
  await createTestReservation(admin, court, `${today} 18:00-19:30`);
  await openAgenda(page, member);

  await tapButton(page, /^Ana Ribeiro/);

  await expect(getButton(page, 'Ana Ribeiro Booked the court')).toBeVisible();
  await expect(page.getByRole('heading', {name: '18:00–19:30'})).toBeVisible();
});

test('the day opens at the current time', async ({page}) => {
  await openAgenda(page, (await createMiddayGroup()).member);

  await expect(getFreeSlot(page, '14:00')).toBeInViewport();
});

test('offers only the durations that fit before a block', async ({page}) => {
  const {admin, member, court, today} = await createMiddayGroup();
  await postBlock(admin, court, `${today} 19:00`, `${today} 20:00`);
  await openAgenda(page, member);

  await getFreeSlot(page, '18:00').click();

  await expect(page.getByRole('radio')).toHaveText(['30 min', '1 hour']);
});

test('offline, the booking button is disabled and says why', async ({page}) => {
  await openAgenda(page, (await createMiddayGroup()).member);
  await getFreeSlot(page, '18:00').click();

  await setOnline(page, false);

  await expect(getButton(page, 'Book court')).toBeDisabled();
  await expect(page.getByRole('dialog')).toContainText('Booking needs a connection.');
});

test('Book on a fixture links the fixture and its opponent', async ({page}) => {
  const {ana, tom, marta, group, findFixtureId} = await createActiveSeason();
  await ana.patch(`/groups/${group.id}`, {timeZone: getMiddayTimeZone()});
  await createTestCourt(ana, group);
  await signIn(page, tom);
  await tapButton(page, /^My division/);

  await tapButton(page, 'Book a court with Marta Silva');
  await getFreeSlot(page, '18:00').click();
  await tapButton(page, 'Book court');

  await expect(getButton(page, /^Your booking 18:00–19:00 · with Marta/)).toBeVisible();
  expect((await marta.get('/me/reservations')).body.items).toMatchObject([
    {fixtureId: findFixtureId(tom, marta)},
  ]);
});

test('the booker cancels from Home', async ({page}) => {
  const {member, court, today} = await createMiddayGroup();
  await createTestReservation(member, court, `${today} 18:00-19:00`);
  await signIn(page, member);

  await tapButton(page, /^Today, 18:00–19:00/);
  await tapButton(page, 'Cancel booking');
  await tapButton(page, 'Yes, cancel it');

  await expect(getText(page, 'Cancelled by the player who booked it.')).toBeVisible();
});

test('Add score opens the match form with the players of a finished booking', async ({page}) => {
  const {admin, member, court, today} = await createMiddayGroup();
  const {endsAt} = await createTestReservation(member, court, `${today} 18:00-19:00`, {
    playerIds: [admin.id],
  });
  await page.clock.setSystemTime(moment(endsAt).add(1, 'minute').toDate());
  await signIn(page, member);

  await tapButton(page, /^Add score/);

  await expect(getButton(page, /Ana Ribeiro/).first()).toBeVisible();
});

test.describe('a phone in Tokyo, for a New York court that opens at 08:00', () => {
  test.use({timezoneId: 'Asia/Tokyo'});

  test.beforeEach(async ({page}) => {
    const {member} = await createGroupWithCourt(undefined, {
      timeZone: 'America/New_York',
      openingTime: '08:00',
    });
    // It is Saturday in Tokyo. New York changes its clocks on Sunday.
    await page.clock.setSystemTime(new Date('2026-10-30T20:00:00-04:00'));
    await openAgenda(page, member);
  });

  test("opens on the group's date, and says that the times are the group's", async ({page}) => {
    await expect(getDayCell(page, '2026-10-30')).toHaveAttribute('aria-selected', 'true');
    await expect(getText(page, "Times are the group's (UTC−04:00)")).toBeVisible();
  });

  test('opens the date that is chosen in the calendar', async ({page}) => {
    await tapButton(page, /^Pick a date/);
    await page.getByRole('dialog').getByText('31', {exact: true}).click();

    await expect(getDayCell(page, '2026-10-31')).toHaveAttribute('aria-selected', 'true');
  });

  test('reads 08:00 in the first slot on each day around the clock change', async ({page}) => {
    for (const date of ['2026-10-31', '2026-11-01', '2026-11-02']) {
      await getDayCell(page, date).click();

      await expect(getButton(page, /, free$/).first()).toHaveAccessibleName('08:00, free');
    }
  });
});
