-- A profile outlives its account, because opponents keep the matches.
CREATE TABLE profiles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  display_name text,
  -- normalizeName(display_name)
  search_name text,
  photo_key text,
  hand text NOT NULL DEFAULT 'right' CHECK (hand IN ('left', 'right')),
  starting_level numeric(2, 1) NOT NULL CHECK (starting_level BETWEEN 1 AND 7),
  level numeric(5, 4) NOT NULL CHECK (level BETWEEN 1 AND 7),
  created_at timestamptz NOT NULL,
  deleted_at timestamptz
);

CREATE TABLE accounts (
  profile_id uuid PRIMARY KEY REFERENCES profiles,
  email text NOT NULL CONSTRAINT accounts_email_unique UNIQUE,
  password_hash text NOT NULL
);

CREATE TABLE sessions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  profile_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  access_token_hash bytea NOT NULL UNIQUE,
  access_expires_at timestamptz NOT NULL,
  refresh_token_hash bytea NOT NULL UNIQUE,
  refresh_expires_at timestamptz NOT NULL,
  -- Valid until the current pair is first used, so that a lost refresh response signs nobody out.
  previous_refresh_token_hash bytea UNIQUE
);
CREATE INDEX sessions_by_profile ON sessions (profile_id);

-- Attempts per e-mail address, registered or not, shared by all API instances.
CREATE TABLE auth_attempts (
  kind text NOT NULL,
  email_hash bytea NOT NULL,
  attempted_at timestamptz NOT NULL
);
CREATE INDEX auth_attempts_by_email ON auth_attempts (email_hash, kind, attempted_at);
