CREATE TABLE groups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  city text NOT NULL,
  -- buildGroupSearchText(group)
  search_text text COLLATE "C" NOT NULL,
  invite_code text NOT NULL UNIQUE,
  time_zone text NOT NULL,
  visibility text NOT NULL DEFAULT 'public' CHECK (visibility IN ('public', 'private')),
  require_confirmation boolean NOT NULL DEFAULT true,
  max_booking_minutes integer NOT NULL DEFAULT 90,
  max_active_bookings integer NOT NULL DEFAULT 2,
  cancel_cutoff_hours integer NOT NULL DEFAULT 2,
  max_advance_days integer,
  created_by uuid NOT NULL REFERENCES profiles
);
CREATE INDEX groups_public ON groups (search_text, id) WHERE visibility = 'public';

CREATE TABLE memberships (
  group_id uuid NOT NULL REFERENCES groups,
  profile_id uuid NOT NULL REFERENCES profiles,
  status text NOT NULL CHECK (status IN ('pending', 'active', 'rejected', 'removed')),
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('admin', 'member')),
  permissions text[] NOT NULL DEFAULT '{}'
    CHECK (permissions <@ '{manage_members, manage_courts, manage_barrage}'),
  requested_at timestamptz NOT NULL,
  joined_at timestamptz,
  PRIMARY KEY (group_id, profile_id)
);
CREATE INDEX memberships_by_profile ON memberships (profile_id);
