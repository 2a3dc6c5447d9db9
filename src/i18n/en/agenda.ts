export const agenda = {};

export const agendaErrors = {
  court_hours_invalid: 'Set the closing time at least one slot after the opening time.',
  court_limit_reached: "This group can't have any more courts.",
  court_inactive: 'This court no longer takes bookings.',
  reservation_overlap: 'That time was just taken. Pick another slot.',
  reservation_id_taken: "That didn't save. Close this and start again.",
  reservation_in_past: 'That slot has already started. Pick a later one.',
  reservation_too_far_ahead: 'Pick a date within the next year.',
  reservation_outside_window: "That day isn't open for booking yet.",
  reservation_outside_hours: 'The court is closed at that time.',
  reservation_misaligned: "The court's slots have changed. Pick a slot again.",
  reservation_too_long: 'That is longer than this group allows for one booking.',
  reservation_quota_reached:
    "You've reached this group's booking limit. Play or cancel a booking first.",
  reservation_player_not_member: 'One of the players is no longer in this group.',
  reservation_fixture_not_open: 'That barrage fixture is no longer open.',
  cancellation_cutoff_passed: "It's too late to cancel. Ask a group admin.",
  block_period_invalid: 'Set the end after the start.',
  block_in_past: 'That time has already passed. Set a later end.',
  block_too_long: 'A block can last up to 90 days.',
  block_overlap: 'The court is already blocked for part of that time.',
  block_conflicts_changed: 'Someone just booked in that period. Check the list again.',
};
