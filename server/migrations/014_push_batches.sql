-- The recipients of a message that is being sent. A batch commits before it is sent,
-- and is deleted once it has been sent and its inbox rows exist.
CREATE TABLE push_batches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  message_id uuid NOT NULL REFERENCES push_messages ON DELETE CASCADE,
  -- In ascending order. The bounds find a user's batch without reading its array.
  user_ids uuid[] NOT NULL,
  first_user_id uuid GENERATED ALWAYS AS (user_ids[1]) STORED,
  last_user_id uuid GENERATED ALWAYS AS (user_ids[cardinality(user_ids)]) STORED,
  has_inbox_rows boolean NOT NULL DEFAULT false
);
CREATE INDEX push_batches_by_message ON push_batches (message_id);
-- Random ids do not compress.
ALTER TABLE push_batches ALTER COLUMN user_ids SET STORAGE EXTERNAL;

-- A queued job finds its unsent recipients here.
INSERT INTO push_batches (message_id, user_ids, has_inbox_rows)
SELECT push_messages.id, array_agg(user_id ORDER BY user_id), true
FROM push_messages, LATERAL (
  SELECT user_id, (row_number() OVER (ORDER BY user_id) - 1) / 10000 AS batch_index
  FROM notifications
  WHERE message_id = push_messages.id AND user_id > last_sent_user_id
) AS unsent_recipients
WHERE NOT is_purged
GROUP BY push_messages.id, batch_index;

ALTER TABLE push_messages DROP COLUMN last_sent_user_id;
