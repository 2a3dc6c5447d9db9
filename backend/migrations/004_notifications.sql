ALTER TABLE accounts ADD COLUMN muted_categories text[] NOT NULL DEFAULT '{}';

CREATE TABLE notifications (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  profile_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  category text NOT NULL,
  -- NotificationEvent
  event jsonb NOT NULL,
  actor_id uuid REFERENCES profiles,
  group_id uuid REFERENCES groups,
  is_read boolean NOT NULL,
  is_push_due boolean NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX notifications_by_profile ON notifications (profile_id, id);
CREATE INDEX notifications_unread ON notifications (profile_id, category) WHERE NOT is_read;
CREATE INDEX notifications_to_push ON notifications (id) WHERE is_push_due;

-- A token ends with its session: on sign-out, on a password reset and on account deletion.
CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  platform text NOT NULL,
  session_id bigint NOT NULL REFERENCES sessions ON DELETE CASCADE,
  updated_at timestamptz NOT NULL
);
CREATE INDEX device_tokens_by_session ON device_tokens (session_id);
