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
  state state_code,
  capacity integer CHECK (capacity > 0),
  -- RSVPs by status, changed only while this row is locked.
  going_count integer NOT NULL DEFAULT 0 CHECK (going_count >= 0),
  maybe_count integer NOT NULL DEFAULT 0 CHECK (maybe_count >= 0),
  waitlist_count integer NOT NULL DEFAULT 0 CHECK (waitlist_count >= 0),
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'published', 'cancelled', 'removed')),
  created_at timestamptz NOT NULL,
  CONSTRAINT events_end_after_start CHECK (ends_at > starts_at),
  CONSTRAINT in_person_events_have_location CHECK (online OR num_nulls(venue, state) = 0),
  CONSTRAINT events_stay_within_capacity CHECK (going_count <= capacity)
);
CREATE INDEX events_by_publisher ON events (publisher_id, created_at DESC, id DESC);
CREATE INDEX events_upcoming_by_state ON events (state, ends_at) WHERE status = 'published';
CREATE INDEX events_upcoming_online ON events (ends_at) WHERE status = 'published' AND online;

CREATE TABLE rsvps (
  id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL REFERENCES events,
  user_id uuid NOT NULL REFERENCES users,
  status text NOT NULL CHECK (status IN ('going', 'maybe', 'waitlist', 'cancelled')),
  -- Drawn again at each change of status. It orders the waitlist, which
  -- timestamps cannot: they tie, and the clocks of processes differ.
  status_sequence bigint GENERATED ALWAYS AS IDENTITY,
  -- Position in the Friends feed.
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (event_id, user_id)
);
CREATE INDEX rsvps_by_user ON rsvps (user_id, created_at DESC);
CREATE INDEX rsvps_waitlist ON rsvps (event_id, status_sequence) WHERE status = 'waitlist';
