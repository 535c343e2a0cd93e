CREATE DOMAIN visibility AS text CHECK (VALUE IN ('friends', 'public', 'private'));

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- SHA-256 of the email address: the key for sign-in codes and their rate limit.
  auth_id text UNIQUE,
  email text CHECK (email = lower(email)),
  display_name text CHECK (char_length(display_name) BETWEEN 2 AND 40),
  street text,
  zip zip_code,
  state state_code,
  district district_number,
  -- A manual district is kept when a new ZIP table is imported.
  is_district_manual boolean NOT NULL DEFAULT false,
  visibility_default visibility NOT NULL DEFAULT 'friends',
  role text NOT NULL DEFAULT 'citizen' CHECK (role IN ('citizen', 'editor', 'admin')),
  is_onboarded boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  suspended_at timestamptz,
  deleted_at timestamptz,
  CONSTRAINT district_needs_state CHECK (district IS NULL OR state IS NOT NULL),
  CONSTRAINT only_deleted_users_lack_identity CHECK (
    CASE WHEN deleted_at IS NULL
      THEN num_nulls(auth_id, email) = 0
      ELSE num_nonnulls(auth_id, email, display_name, street, zip, state) = 0
    END
  )
);
CREATE INDEX users_with_admin_role ON users (id) WHERE role = 'admin';

CREATE TABLE sign_in_codes (
  auth_id text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  token_hash text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);
