-- Totals behind an editor's results, so that reading them does not count rows.
-- Triggers keep them, which also covers processes of the previous version during
-- an upgrade. Creating a trigger blocks writes until the backfills below commit.
--
-- A total is the sum over its stripes. A writer takes any unlocked stripe or adds
-- one, so it never waits for another writer. A single stripe can be negative.
CREATE TABLE outcome_counters (
  action_id uuid NOT NULL,
  method text NOT NULL,
  outcome text NOT NULL,
  stripe uuid NOT NULL DEFAULT gen_random_uuid(),
  completion_count integer NOT NULL,
  PRIMARY KEY (action_id, method, outcome, stripe)
) WITH (fillfactor = 70);

CREATE TABLE minute_counters (
  action_id uuid NOT NULL,
  -- From the action's publication to the participants' first completion.
  minute_offset integer NOT NULL,
  stripe uuid NOT NULL DEFAULT gen_random_uuid(),
  participant_count integer NOT NULL,
  PRIMARY KEY (action_id, minute_offset, stripe)
) WITH (fillfactor = 90);

-- Rounds down to a minute, to an hour after the first day, and to a day after 30
-- days. That bounds an action's rows, and no series of that span has finer buckets.
CREATE FUNCTION get_minute_offset(published_at timestamptz, joined_at timestamptz)
RETURNS integer LANGUAGE sql IMMUTABLE AS $$
  SELECT greatest(0, extract(epoch FROM date_trunc(
    CASE
      WHEN joined_at - published_at < interval '1 day' THEN 'minute'
      WHEN joined_at - published_at < interval '30 days' THEN 'hour'
      ELSE 'day'
    END,
    joined_at - published_at
  )) / 60)::integer
$$;

-- Both trigger functions take 1 to add `changed_rows`, or -1 to subtract them.
CREATE FUNCTION update_outcome_counters() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO outcome_counters (action_id, method, outcome, completion_count, stripe)
  SELECT action_id, method, outcome, row_count * TG_ARGV[0]::integer,
    coalesce(
      (SELECT stripe FROM outcome_counters
        WHERE action_id = totals.action_id AND method = totals.method AND outcome = totals.outcome
        LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED),
      gen_random_uuid())
  FROM (
    SELECT action_id, method, outcome, count(*) AS row_count
    FROM changed_rows GROUP BY action_id, method, outcome
  ) AS totals
  ON CONFLICT (action_id, method, outcome, stripe) DO UPDATE
  SET completion_count = outcome_counters.completion_count + excluded.completion_count;
  RETURN NULL;
END
$$;

CREATE FUNCTION update_minute_counters() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO minute_counters (action_id, minute_offset, participant_count, stripe)
  SELECT action_id, minute_offset, row_count * TG_ARGV[0]::integer,
    coalesce(
      (SELECT stripe FROM minute_counters
        WHERE action_id = totals.action_id AND minute_offset = totals.minute_offset
        LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED),
      gen_random_uuid())
  FROM (
    SELECT action_id, count(*) AS row_count,
      get_minute_offset(
        (SELECT published_at FROM actions WHERE id = action_id), created_at
      ) AS minute_offset
    FROM changed_rows GROUP BY action_id, minute_offset
  ) AS totals
  ON CONFLICT (action_id, minute_offset, stripe) DO UPDATE
  SET participant_count = minute_counters.participant_count + excluded.participant_count;
  RETURN NULL;
END
$$;

CREATE TRIGGER add_inserted_rows AFTER INSERT ON completions
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION update_outcome_counters('1');
CREATE TRIGGER add_updated_rows AFTER UPDATE ON completions
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION update_outcome_counters('1');
CREATE TRIGGER subtract_replaced_rows AFTER UPDATE ON completions
  REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION update_outcome_counters('-1');

CREATE TRIGGER add_inserted_rows AFTER INSERT ON participants
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION update_minute_counters('1');
CREATE TRIGGER add_updated_rows AFTER UPDATE ON participants
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION update_minute_counters('1');
CREATE TRIGGER subtract_replaced_rows AFTER UPDATE ON participants
  REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION update_minute_counters('-1');

INSERT INTO outcome_counters (action_id, method, outcome, completion_count)
SELECT action_id, method, outcome, count(*) FROM completions GROUP BY action_id, method, outcome;

INSERT INTO minute_counters (action_id, minute_offset, participant_count)
SELECT action_id, get_minute_offset(published_at, participants.created_at) AS minute_offset, count(*)
FROM participants JOIN actions ON actions.id = action_id
GROUP BY action_id, minute_offset;
