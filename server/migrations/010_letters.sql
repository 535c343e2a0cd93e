-- One row per recipient. Sending a failed letter again adds a row to the same
-- completion, so that the hourly cap counts both.
CREATE TABLE outbound_messages (
  -- Also the local part of the Message-ID, on every attempt.
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  completion_id uuid NOT NULL REFERENCES completions,
  user_id uuid REFERENCES users,
  -- The client's id for the request that queued this row and its siblings.
  request_id uuid,
  channel text NOT NULL CHECK (channel IN ('email', 'fax')),
  to_official_id uuid NOT NULL REFERENCES officials,
  -- An email address or a fax number.
  to_address text NOT NULL,
  sender_name text,
  subject text,
  body text CHECK (char_length(body) <= 5000),
  status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'sent', 'failed')),
  attempts integer NOT NULL DEFAULT 0,
  error text,
  created_at timestamptz NOT NULL,
  next_attempt_at timestamptz,
  sent_at timestamptz,
  CONSTRAINT only_erased_messages_lack_content CHECK (
    CASE WHEN user_id IS NULL
      THEN num_nonnulls(request_id, sender_name, subject, body) = 0 AND status <> 'queued'
      ELSE num_nulls(sender_name, body) = 0
    END
  )
) WITH (fillfactor = 80);
CREATE INDEX outbound_messages_by_user ON outbound_messages (user_id, created_at);
CREATE INDEX outbound_messages_by_request ON outbound_messages (request_id);
CREATE INDEX outbound_messages_by_completion ON outbound_messages (completion_id, created_at);
