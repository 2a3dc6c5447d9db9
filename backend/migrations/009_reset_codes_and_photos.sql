-- An address without an account gets a row too, so that the reset calls answer alike for both.
CREATE TABLE reset_codes (
  email_hash bytea PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE photos (
  profile_id uuid PRIMARY KEY REFERENCES profiles,
  -- Random, and new for each upload.
  photo_key uuid NOT NULL UNIQUE,
  jpeg bytea NOT NULL
);
