-- The SQL form of getActionState. The planner inlines it, so indexes on state apply.
CREATE FUNCTION is_action_open(state text, deadline timestamptz, at_time timestamptz)
RETURNS boolean LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$ SELECT state = 'published' AND (deadline IS NULL OR deadline > at_time) $$;

CREATE TABLE actions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  publisher_id uuid NOT NULL REFERENCES publishers,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 120),
  body text NOT NULL DEFAULT '',
  talking_points text[] NOT NULL DEFAULT '{}',
  methods text[] NOT NULL DEFAULT '{}'
    CHECK (methods <@ ARRAY['call', 'email', 'fax', 'tweet', 'petition', 'donate']),
  target_mode text NOT NULL DEFAULT 'my_officials'
    CHECK (target_mode IN ('my_officials', 'specific')),
  chamber text NOT NULL DEFAULT 'both' CHECK (chamber IN ('both', 'senate', 'house')),
  target_official_ids uuid[] NOT NULL DEFAULT '{}',
  script text,
  email_subject text,
  letter_template text,
  tweet_text text CHECK (char_length(tweet_text) <= 280),
  donate_url text CHECK (donate_url LIKE 'https://%'),
  petition_text text,
  petition_goal integer CHECK (petition_goal > 0),
  deadline timestamptz,
  -- A published action past its deadline is closed: see getActionState.
  state text NOT NULL DEFAULT 'draft'
    CHECK (state IN ('draft', 'published', 'closed', 'removed')),
  created_at timestamptz NOT NULL,
  published_at timestamptz,
  CONSTRAINT published_actions_are_complete CHECK (
    state IN ('draft', 'removed') OR (published_at IS NOT NULL AND methods <> '{}')
  )
);
CREATE INDEX actions_by_publisher ON actions (publisher_id, created_at DESC, id DESC);
CREATE INDEX actions_open_by_publisher ON actions (publisher_id, published_at DESC, id DESC)
  WHERE state = 'published';
CREATE INDEX actions_open_by_deadline ON actions (deadline) WHERE state = 'published';

-- An action's counts are the sums over its stripes, so that simultaneous
-- completions do not wait on one row lock. A writer adds a stripe only when the
-- existing ones are locked, so most actions have one. Counts never decrease.
CREATE TABLE action_counters (
  action_id uuid NOT NULL REFERENCES actions,
  stripe smallint NOT NULL,
  completion_count integer NOT NULL DEFAULT 0 CHECK (completion_count >= 0),
  signer_count integer NOT NULL DEFAULT 0 CHECK (signer_count >= 0),
  PRIMARY KEY (action_id, stripe)
) WITH (fillfactor = 70);
