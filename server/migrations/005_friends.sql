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

CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Lower case, without accents, periods or apostrophes, and one space between
-- words. LIKE's special characters count as spaces, so the result is a literal pattern.
CREATE FUNCTION normalize_person_name(name text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN trim(regexp_replace(
  regexp_replace(lower(normalize(name, NFKD)), '[\u0300-\u036f.''\u2018\u2019]', '', 'g'),
  '[\s,%_\\-]+', ' ', 'g'));

ALTER TABLE users ADD COLUMN search_name text COLLATE "C"
  GENERATED ALWAYS AS (normalize_person_name(display_name)) STORED;
CREATE INDEX users_by_search_name ON users (search_name, id);
CREATE INDEX users_by_later_words ON users
  USING gin (substring(search_name FROM ' .*') gin_trgm_ops);
