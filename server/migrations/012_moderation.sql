CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid NOT NULL REFERENCES users,
  target_type text NOT NULL CHECK (target_type IN ('action', 'event', 'user')),
  target_id uuid NOT NULL,
  reason text NOT NULL CHECK (char_length(reason) BETWEEN 1 AND 1000),
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'resolved')),
  resolution text CHECK (resolution IN ('dismissed', 'removed', 'suspended')),
  created_at timestamptz NOT NULL,
  resolved_at timestamptz,
  CONSTRAINT only_resolved_reports_have_resolution CHECK (
    num_nonnulls(resolution, resolved_at) = CASE status WHEN 'open' THEN 0 ELSE 2 END
  )
);
CREATE UNIQUE INDEX reports_one_open_per_reporter
  ON reports (reporter_id, target_type, target_id) WHERE status = 'open';
CREATE INDEX reports_queue ON reports (created_at, id) WHERE status = 'open';
CREATE INDEX reports_by_reporter ON reports (reporter_id);
CREATE INDEX reports_by_target ON reports (target_type, target_id);
