export const barrage = {};

export const barrageErrors = {
  season_dates_invalid: "The season can't end before it starts.",
  season_player_repeated: 'A player can only be in one division.',
  season_player_not_member:
    'One of these players has left the group. Check the divisions and try again.',
  division_too_large: 'A division has more players than the season allows.',
  division_too_small: 'Each division needs at least 4 players to start.',
  movement_zones_overlap: 'A division is too small for this many players to move up and down.',
  active_season_exists: 'Close the current season before starting another.',
  season_not_started: "This season hasn't started yet.",
  season_already_started: 'This season has already started.',
  season_closed: "This season is closed and can't be changed.",
  unconfirmed_results: 'A new result has come in. Confirm it, or leave it out.',
  fixture_mismatch:
    "This match doesn't fit its barrage fixture. You can save it without the fixture.",
  fixture_taken: 'This barrage fixture already has a result.',
  fixture_season_closed:
    'The season closed before this result arrived. You can save it as a group match.',
  fixture_player_withdrawn: 'A player of this fixture has withdrawn from the season.',
  match_frozen:
    "This match is part of a closed season, so it can't be edited, disputed or deleted.",
};
