-- The action's participants up to this created_at have been checked for the acted stage.
ALTER TABLE push_messages ADD COLUMN acted_checked_through timestamptz NOT NULL DEFAULT '-infinity';
