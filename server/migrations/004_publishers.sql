CREATE TABLE publishers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  type text NOT NULL CHECK (type IN ('organization', 'official')),
  name text NOT NULL,
  bio text NOT NULL CHECK (char_length(bio) <= 500),
  website text,
  -- Donation domains that an admin has approved.
  domains text[] NOT NULL DEFAULT '{}',
  verified boolean NOT NULL DEFAULT false,
  official_id uuid REFERENCES officials,
  applicant_id uuid REFERENCES users,
  follower_count integer NOT NULL DEFAULT 0 CHECK (follower_count >= 0),
  created_at timestamptz NOT NULL,
  CONSTRAINT only_offices_link_officials CHECK (official_id IS NULL OR type = 'official')
);

CREATE TABLE publisher_editors (
  publisher_id uuid NOT NULL REFERENCES publishers,
  user_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (publisher_id, user_id)
);
CREATE INDEX publisher_editors_by_user ON publisher_editors (user_id);

CREATE TABLE follows (
  user_id uuid NOT NULL REFERENCES users,
  publisher_id uuid NOT NULL REFERENCES publishers,
  notify boolean NOT NULL DEFAULT true,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, publisher_id)
);
CREATE INDEX follows_by_publisher ON follows (publisher_id, notify, user_id);
