-- Covers the ranking query, which therefore reads no match and no table row of match_players.
CREATE INDEX match_players_ranking ON match_players (group_id, profile_id)
  INCLUDE (is_winner, set_difference)
  WHERE group_id IS NOT NULL AND is_confirmed AND NOT has_guest;
