CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  publisher_id uuid NOT NULL REFERENCES publishers,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 120),
  description text NOT NULL DEFAULT '',
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  time_zone text NOT NULL,
  online boolean NOT NULL,
  venue text,
  state state_code NOT NULL,
  capacity integer CHECK (capacity > 0),
  going_count integer NOT NULL DEFAULT 0 CHECK (going_count >= 0),
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'published', 'cancelled', 'removed')),
  created_at timestamptz NOT NULL,
  CONSTRAINT events_end_after_start CHECK (ends_at > starts_at),
  CONSTRAINT in_person_events_have_venue CHECK (online OR venue IS NOT NULL),
  CONSTRAINT events_stay_within_capacity CHECK (going_count <= capacity)
);

CREATE TABLE rsvps (
  id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL REFERENCES events,
  user_id uuid NOT NULL REFERENCES users,
  status text NOT NULL CHECK (status IN ('going', 'maybe', 'waitlist', 'cancelled')),
  -- Position in the Friends feed.
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (event_id, user_id)
);
CREATE INDEX rsvps_by_user ON rsvps (user_id, created_at DESC);
