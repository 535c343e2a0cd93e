-- The text of a push, stored once for all its recipients. A call to action has
-- an action and a publisher; a personal notice has neither.
CREATE TABLE push_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  action_id uuid UNIQUE REFERENCES actions,
  publisher_id uuid REFERENCES publishers,
  title text NOT NULL,
  body text NOT NULL,
  url text NOT NULL,
  created_at timestamptz NOT NULL,
  -- Both are set in the transaction that writes the recipients' rows.
  fanned_out_at timestamptz,
  sent_count integer NOT NULL DEFAULT 0,
  -- Recipients reach the gateway in id order; a restarted job resumes after this one.
  last_sent_user_id uuid NOT NULL DEFAULT '00000000-0000-0000-0000-000000000000',
  -- The recipients' rows have passed their retention and been deleted.
  is_purged boolean NOT NULL DEFAULT false,
  CONSTRAINT only_action_pushes_have_publisher CHECK ((action_id IS NULL) = (publisher_id IS NULL))
);
CREATE INDEX push_messages_by_publisher ON push_messages (publisher_id, fanned_out_at);
CREATE INDEX push_messages_by_age ON push_messages (fanned_out_at) WHERE NOT is_purged;

-- The inbox. It has no foreign keys, because checking them triples the fan-out's time.
CREATE TABLE notifications (
  message_id uuid NOT NULL,
  user_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  PRIMARY KEY (message_id, user_id)
);
CREATE INDEX notifications_by_user ON notifications (user_id, created_at);

-- One row for each signed-in device that acknowledged a notification.
CREATE TABLE push_receipts (
  message_id uuid NOT NULL,
  user_id uuid NOT NULL,
  session_id uuid NOT NULL,
  PRIMARY KEY (message_id, user_id, session_id),
  FOREIGN KEY (message_id, user_id) REFERENCES notifications ON DELETE CASCADE
);

CREATE TYPE funnel_stage AS ENUM ('delivered', 'opened', 'acted');

-- The stages that a recipient has reached. The primary key counts each person once.
CREATE TABLE funnel_entries (
  message_id uuid NOT NULL,
  user_id uuid NOT NULL,
  stage funnel_stage NOT NULL,
  PRIMARY KEY (message_id, user_id, stage),
  FOREIGN KEY (message_id, user_id) REFERENCES notifications ON DELETE CASCADE
);

-- Totals of funnel_entries, which they outlive. Stripes spread simultaneous writers.
CREATE TABLE funnel_counters (
  message_id uuid NOT NULL REFERENCES push_messages,
  stage funnel_stage NOT NULL,
  stripe smallint NOT NULL,
  user_count integer NOT NULL,
  PRIMARY KEY (message_id, stage, stripe)
);

CREATE TABLE devices (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  -- The id that the app generates once per installation.
  token text NOT NULL UNIQUE
);

-- A push crosses processes with thousands of random ids, which do not compress.
ALTER TABLE socket_io_attachments ALTER COLUMN payload SET STORAGE EXTERNAL;
