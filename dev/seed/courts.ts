import {randomUUID} from 'node:crypto';
import {DEFAULT_COURT_HOURS, shiftDate, type Court, type CourtInput} from '@tramline/domain';
import moment from 'moment';
import type {Context} from '../../backend/src/context';
import {createCourt} from '../../backend/src/courts/service';
import {editGroup} from '../../backend/src/groups/service';
import {createBlock} from '../../backend/src/reservations/blockService';
import {createBooking} from '../../backend/src/reservations/bookingService';
import {findOpenFixtures} from '../../backend/src/seasons/playerQueries';
import type {SeedGroup} from './groups';
import {createRandom, pickDistinctItems, pickItem} from './random';
import {getCurrentDate, rewindContext} from './time';

const DAY_COUNT = 7;
const BOOKINGS_PER_COURT_AND_DAY = 4;
const MAX_ACTIVE_BOOKINGS = 6;
const PARTY_SIZES = [1, 2, 2, 2, 4];

// None of these overlaps the lesson or the admin's booking.
const HALF_HOUR_TIMES = [
  '07:00-08:00',
  '08:30-10:00',
  '12:00-13:00',
  '14:30-15:00',
  '16:30-17:30',
  '20:30-22:00',
];
const WHOLE_HOUR_TIMES = [
  '08:00-09:00',
  '12:00-13:00',
  '17:00-18:00',
  '18:00-19:00',
  '19:00-20:00',
];
const ADMIN_TIMES = '18:00-19:30';
const LESSON = {reason: 'Junior lesson', startTime: '10:30', endTime: '12:00'};

interface SeedBooking {
  court: Court;
  date: string;
  /** Such as `18:00-19:30`. The club is in the developer's own time zone. */
  times: string;
  /** The first is the booker. */
  profileIds: string[];
  fixtureId?: string;
}

async function seedBooking(
  context: Context,
  {court, date, times, profileIds, fixtureId}: SeedBooking,
): Promise<void> {
  const [bookerId, ...playerIds] = profileIds;
  const [startsAt, endsAt] = times.split('-').map(time => moment(`${date}T${time}`).format());
  await createBooking(context, bookerId!, {
    id: randomUUID(),
    courtId: court.id,
    startsAt: startsAt!,
    endsAt: endsAt!,
    playerIds,
    fixtureId,
  });
}

/** Every member but the admin books in turn, so that nobody exceeds the quota. */
function generateWeekBookings(club: SeedGroup, courts: Court[], dates: string[]): SeedBooking[] {
  const random = createRandom(7);
  const memberIds = club.members.filter(member => member !== club.admin).map(member => member.id);
  const bookings: SeedBooking[] = [];
  for (const date of dates) {
    for (const court of courts) {
      const candidateTimes = court.slotMinutes === 30 ? HALF_HOUR_TIMES : WHOLE_HOUR_TIMES;
      for (const times of pickDistinctItems(random, candidateTimes, BOOKINGS_PER_COURT_AND_DAY)) {
        const bookerId = memberIds[bookings.length % memberIds.length]!;
        const partySize = pickItem(random, PARTY_SIZES);
        const profileIds = pickDistinctItems(random, memberIds, partySize, [bookerId]);
        bookings.push({court, date, times, profileIds});
      }
    }
  }
  return bookings;
}

/** One that has finished, and one tomorrow for an open fixture. */
async function buildAdminBookings(
  context: Context,
  {admin, members}: SeedGroup,
  court: Court,
): Promise<SeedBooking[]> {
  const today = getCurrentDate(context);
  const [fixture] = await findOpenFixtures(context.database, admin.id);
  const opponentId = fixture?.opponent.profileId ?? members[1]!.id;
  const booking = {court, times: ADMIN_TIMES, profileIds: [admin.id, opponentId]};
  return [
    {...booking, date: shiftDate(today, -2)},
    {...booking, date: shiftDate(today, 1), fixtureId: fixture?.id},
  ];
}

export async function seedCourts(context: Context, club: SeedGroup): Promise<void> {
  const admin = {groupId: club.id, profileId: club.admin.id};
  const seedCourt = (
    input: Pick<CourtInput, 'name' | 'surface'> & Partial<CourtInput>,
  ): Promise<Court> => createCourt(context, admin, {...DEFAULT_COURT_HOURS, ...input});
  const lessonCourt = await seedCourt({name: 'Court 1', surface: 'clay'});
  const adminCourt = await seedCourt({name: 'Court 2', surface: 'clay'});
  const hourlyCourt = await seedCourt({
    name: 'Court 3',
    surface: 'hard',
    closingTime: '24:00',
    slotMinutes: 60,
  });
  await editGroup(context, admin, {maxActiveBookings: MAX_ACTIVE_BOOKINGS});

  const dates = Array.from({length: DAY_COUNT}, (_, index) =>
    shiftDate(getCurrentDate(context), index),
  );
  const bookings = [
    ...generateWeekBookings(club, [lessonCourt, adminCourt, hourlyCourt], dates),
    ...(await buildAdminBookings(context, club, adminCourt)),
  ];
  // Three days ago, every one of these reservations was still in the future.
  const earlierContext = rewindContext(context, 3);
  for (const booking of bookings) {
    await seedBooking(earlierContext, booking);
  }
  for (const date of dates) {
    await createBlock(
      earlierContext,
      {courtId: lessonCourt.id, profileId: club.admin.id},
      {...LESSON, id: randomUUID(), startsOn: date, endsOn: date, cancelReservationIds: []},
    );
  }
}
