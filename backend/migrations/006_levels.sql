-- One row for each player of a confirmed match without guests. A replay can rewrite tens of
-- thousands of these rows, so they are kept apart from the pages that history reads. No level is
-- indexed and each page has free space, so that such an update touches no index.
CREATE TABLE level_changes (
  match_id uuid NOT NULL REFERENCES matches ON DELETE CASCADE,
  profile_id uuid NOT NULL REFERENCES profiles,
  arrival_order bigint NOT NULL,
  played_on date NOT NULL,
  is_winner boolean NOT NULL,
  level_before numeric(5, 4) NOT NULL,
  level_after numeric(5, 4) NOT NULL,
  -- The opposing side's level minus the player's side's, before the match.
  level_gap numeric(6, 5) NOT NULL,
  PRIMARY KEY (match_id, profile_id)
) WITH (fillfactor = 80);
CREATE INDEX level_changes_by_profile ON level_changes (profile_id, played_on, arrival_order);
