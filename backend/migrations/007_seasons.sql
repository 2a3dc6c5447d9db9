CREATE TABLE seasons (
  id uuid PRIMARY KEY,
  group_id uuid NOT NULL REFERENCES groups,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'active', 'closed')),
  -- 1 for the first season that the group started. Dates cannot order seasons: they may overlap.
  start_order integer,
  name text NOT NULL,
  starts_on date NOT NULL,
  ends_on date NOT NULL,
  division_count smallint NOT NULL,
  players_per_division smallint NOT NULL,
  win_points smallint NOT NULL,
  loss_points smallint NOT NULL,
  walkover_points smallint NOT NULL,
  promotion_count smallint NOT NULL,
  relegation_count smallint NOT NULL,

  UNIQUE (group_id, start_order),
  CHECK ((status = 'draft') = (start_order IS NULL)),
  CHECK (ends_on >= starts_on)
);
CREATE UNIQUE INDEX seasons_one_active ON seasons (group_id) WHERE status = 'active';

-- Holds no totals: standings are derived from the fixtures.
CREATE TABLE division_entries (
  season_id uuid NOT NULL REFERENCES seasons ON DELETE CASCADE,
  profile_id uuid NOT NULL REFERENCES profiles,
  division_rank smallint NOT NULL,
  seed smallint NOT NULL,
  is_withdrawn boolean NOT NULL DEFAULT false,
  -- Set when the season closes, except for a withdrawn player.
  next_division_rank smallint,
  PRIMARY KEY (season_id, profile_id)
);
CREATE INDEX division_entries_by_profile ON division_entries (profile_id);

-- The status is derived: a walkover has a winner, and a played fixture has a row in `matches`.
CREATE TABLE fixtures (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  season_id uuid NOT NULL REFERENCES seasons,
  division_rank smallint NOT NULL,
  round smallint NOT NULL,
  player1_id uuid NOT NULL,
  player2_id uuid NOT NULL,
  walkover_winner_id uuid CHECK (walkover_winner_id IN (player1_id, player2_id)),

  UNIQUE (season_id, division_rank, player1_id, player2_id),
  FOREIGN KEY (season_id, player1_id) REFERENCES division_entries,
  FOREIGN KEY (season_id, player2_id) REFERENCES division_entries
);

ALTER TABLE matches ADD FOREIGN KEY (fixture_id) REFERENCES fixtures;
CREATE UNIQUE INDEX matches_one_per_fixture ON matches (fixture_id) WHERE fixture_id IS NOT NULL;
