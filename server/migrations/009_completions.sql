-- One row per person who acted on an action. It outlives the account, so a
-- recount still gives completionCount.
CREATE TABLE participants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  action_id uuid NOT NULL REFERENCES actions,
  user_id uuid REFERENCES users,
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, action_id)
);

CREATE TABLE completions (
  id uuid PRIMARY KEY,
  participant_id uuid NOT NULL REFERENCES participants,
  -- Copies of the participant's columns, for the history and feed indexes.
  action_id uuid NOT NULL,
  user_id uuid,
  method text NOT NULL CHECK (method IN ('call', 'email', 'fax', 'tweet', 'petition', 'donate')),
  official_id uuid REFERENCES officials,
  outcome text NOT NULL CHECK (
    outcome IN ('done', 'voicemail', 'no_answer', 'queued', 'sent', 'failed', 'self_reported')
  ),
  visibility visibility NOT NULL,
  -- The date in Washington on which a call was made.
  call_date date,
  -- Client ids of the redials that improved this call, so their retries are recognized.
  redial_ids uuid[] NOT NULL DEFAULT '{}',
  signer_name text,
  signer_zip zip_code,
  occurred_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  -- When friends, and when everyone, could first see this row. Null until
  -- then (private, or a letter not yet sent); never reset by narrowing.
  friends_shown_at timestamptz,
  public_shown_at timestamptz,
  CONSTRAINT only_calls_have_call_date CHECK ((method = 'call') = (call_date IS NOT NULL)),
  CONSTRAINT only_contacts_have_official CHECK (
    (method IN ('petition', 'donate')) = (official_id IS NULL)
  ),
  CONSTRAINT signatures_have_name_and_zip CHECK (
    method <> 'petition' OR user_id IS NULL OR num_nulls(signer_name, signer_zip) = 0
  )
);
CREATE UNIQUE INDEX completions_once ON completions (
  user_id,
  action_id,
  method,
  coalesce(official_id, '00000000-0000-0000-0000-000000000000'),
  coalesce(call_date, 'epoch'),
  -- A failed letter does not block a new one. This is a column, not a WHERE
  -- clause, so that the index still finds all of a user's rows for an action.
  (CASE outcome WHEN 'failed' THEN id ELSE '00000000-0000-0000-0000-000000000000' END)
);

-- A cache of each action's latest per-official figures.
CREATE TABLE official_result_snapshots (
  action_id uuid PRIMARY KEY REFERENCES actions,
  counted_until timestamptz NOT NULL,
  officials json NOT NULL
);

-- For a user's history and an editor's results.
CREATE INDEX completions_in_history_order ON completions (user_id, occurred_at, id);
CREATE INDEX completions_by_action_outcome ON completions (action_id, method, outcome);
CREATE INDEX participants_by_action_time ON participants (action_id, created_at);
