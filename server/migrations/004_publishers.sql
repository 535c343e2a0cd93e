CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- An unverified row is an application: pending, or declined once declined_at is set.
CREATE TABLE publishers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  type text NOT NULL CHECK (type IN ('organization', 'official')),
  name text NOT NULL,
  search_name text COLLATE "C" GENERATED ALWAYS AS (normalize_name(name)) STORED,
  bio text NOT NULL CHECK (char_length(bio) <= 500),
  website text,
  -- Donation domains that an admin has approved.
  domains text[] NOT NULL DEFAULT '{}',
  -- A replacement for domains that awaits approval.
  requested_domains text[],
  verified boolean NOT NULL DEFAULT false,
  official_id uuid REFERENCES officials,
  applicant_id uuid REFERENCES users,
  declined_at timestamptz,
  decline_reason text,
  follower_count integer NOT NULL DEFAULT 0 CHECK (follower_count >= 0),
  -- Followers with notify off.
  muted_count integer NOT NULL DEFAULT 0 CHECK (muted_count >= 0),
  created_at timestamptz NOT NULL,
  CONSTRAINT only_offices_link_officials CHECK (official_id IS NULL OR type = 'official'),
  CONSTRAINT only_applications_are_declined CHECK (declined_at IS NULL OR NOT verified)
);
CREATE INDEX publishers_by_name ON publishers (search_name, id) WHERE verified;
-- The leading space lets one pattern match the start of any word. fastupdate is
-- off because every follow updates a row, and each search would scan the pending list.
CREATE INDEX publishers_by_name_trigram ON publishers USING gin ((' ' || search_name) gin_trgm_ops)
  WITH (fastupdate = off) WHERE verified;
CREATE INDEX publishers_by_follower_count ON publishers (follower_count DESC, id) WHERE verified;
CREATE INDEX publishers_by_official ON publishers (official_id) WHERE official_id IS NOT NULL;
CREATE INDEX publishers_by_applicant ON publishers (applicant_id) WHERE applicant_id IS NOT NULL;
CREATE INDEX publishers_awaiting_review ON publishers (created_at, id)
  WHERE (NOT verified AND declined_at IS NULL) OR requested_domains IS NOT NULL;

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
  notify_changed_at timestamptz,
  PRIMARY KEY (user_id, publisher_id)
);
CREATE INDEX follows_by_publisher ON follows (publisher_id, notify, user_id);
CREATE INDEX follows_by_unmute_time ON follows (publisher_id, coalesce(notify_changed_at, created_at))
  WHERE notify;
