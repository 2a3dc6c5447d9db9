-- Lets the exclusion constraint compare court_id for equality.
CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE courts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  creation_order bigint GENERATED ALWAYS AS IDENTITY,
  group_id uuid NOT NULL REFERENCES groups,
  name text NOT NULL,
  surface text NOT NULL CHECK (surface IN ('clay', 'hard', 'grass', 'other')),
  active boolean NOT NULL DEFAULT true,
  -- Wall-clock times in the group's time zone.
  opening_time time NOT NULL,
  closing_time time NOT NULL CHECK (closing_time > opening_time),
  slot_minutes integer NOT NULL CHECK (slot_minutes IN (30, 60))
);
CREATE INDEX courts_by_group ON courts (group_id);

CREATE TABLE reservations (
  id uuid PRIMARY KEY,
  court_id uuid NOT NULL REFERENCES courts,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  booked_by uuid NOT NULL REFERENCES profiles,
  -- The linked profiles, without the booker.
  player_ids uuid[] NOT NULL,
  fixture_id uuid REFERENCES fixtures,
  -- Set for a block, and null for a booking.
  block_reason text,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'cancelled')),
  -- CancellationCause
  cancellation_cause text CHECK ((cancellation_cause IS NULL) = (status = 'active')),
  CONSTRAINT reservations_no_overlap
    EXCLUDE USING gist (court_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
    WHERE (status = 'active')
);
CREATE INDEX reservations_by_booker ON reservations (booked_by, ends_at) WHERE status = 'active';
CREATE INDEX reservations_by_player ON reservations USING gin (player_ids) WHERE status = 'active';
