-- Payloads too large for NOTIFY. The Socket.IO adapter defines the columns.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea NOT NULL
);

-- rate-limiter-flexible defines the columns and their order.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE worker_heartbeats (
  pool_id text PRIMARY KEY,
  seen_at timestamptz NOT NULL
);
