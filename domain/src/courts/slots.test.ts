import {divideIntoSlots, listBookingOptions} from './slots';

function parseTimes(times: string) {
  const [startsAt, endsAt] = times.split('-').map(time => new Date(`2026-06-16T${time}Z`));
  return {startsAt, endsAt};
}

describe('divideIntoSlots', () => {
  /** The court opens 08:00–10:30, with slots of one hour. */
  function describeSlots(reservations) {
    return divideIntoSlots(parseTimes('08:00-10:30'), 60, reservations).map(slot => {
      const times = [slot.startsAt, slot.endsAt].map(instant =>
        instant.toISOString().slice(11, 16),
      );
      return `${times.join('-')} ${slot.reservation ? 'reserved' : 'free'}`;
    });
  }

  it('omits a last slot that would end after closing', () => {
    expect(describeSlots([])).toEqual(['08:00-09:00 free', '09:00-10:00 free']);
  });

  it('keeps a booking outside the opening hours', () => {
    expect(describeSlots([{...parseTimes('06:00-07:00'), blockReason: null}])).toEqual([
      '06:00-07:00 reserved',
      '08:00-09:00 free',
      '09:00-10:00 free',
    ]);
  });

  it('omits the free part of a partly booked slot', () => {
    expect(describeSlots([{...parseTimes('08:30-09:00'), blockReason: null}])).toEqual([
      '08:30-09:00 reserved',
      '09:00-10:00 free',
    ]);
  });

  it('shows a block only inside the opening hours', () => {
    expect(describeSlots([{...parseTimes('00:00-23:00'), blockReason: 'Rain'}])).toEqual([
      '08:00-09:00 reserved',
      '09:00-10:00 reserved',
    ]);
  });
});

describe('listBookingOptions', () => {
  const slots = ['18:00-18:30', '18:30-19:00', '19:00-19:30'].map(parseTimes);

  it.each([
    ['the longest booking', slots, 60, [30, 60]],
    ['the last slot', slots, 240, [30, 60, 90]],
    ['the next reservation', slots.with(1, {...slots[1], reservation: {}}), 240, [30]],
    ['a limit below one slot', [parseTimes('18:00-19:00')], 30, []],
  ])('stops at %s', (_limit, daySlots, maxBookingMinutes, expectedDurations) => {
    const options = listBookingOptions(daySlots, maxBookingMinutes);

    expect(options.map(option => option.durationMinutes)).toEqual(expectedDurations);
  });
});
