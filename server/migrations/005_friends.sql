CREATE TABLE friendships (
  requester_id uuid NOT NULL REFERENCES users,
  addressee_id uuid NOT NULL REFERENCES users,
  status text NOT NULL CHECK (status IN ('pending', 'accepted', 'declined')),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (requester_id, addressee_id),
  CHECK (requester_id <> addressee_id)
);
CREATE UNIQUE INDEX friendships_one_per_pair
  ON friendships (least(requester_id, addressee_id), greatest(requester_id, addressee_id));
CREATE INDEX friendships_by_addressee ON friendships (addressee_id, requester_id);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users,
  blocked_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id),
  CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_by_blocked ON blocks (blocked_id, blocker_id);

ALTER TABLE users ADD COLUMN search_name text COLLATE "C"
  GENERATED ALWAYS AS (normalize_name(display_name)) STORED;
CREATE INDEX users_by_search_name ON users (search_name, id);
CREATE INDEX users_by_later_words ON users
  USING gin (substring(search_name FROM ' .*') gin_trgm_ops);
