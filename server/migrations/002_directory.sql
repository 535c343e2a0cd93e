CREATE DOMAIN zip_code AS text CHECK (VALUE ~ '^[0-9]{5}$');
CREATE DOMAIN state_code AS text CHECK (VALUE ~ '^[A-Z]{2}$');
-- 0 is an at-large seat or a delegate.
CREATE DOMAIN district_number AS smallint CHECK (VALUE BETWEEN 0 AND 99);
CREATE DOMAIN phone_number AS text CHECK (VALUE ~ '^\+1[0-9]{10}$');

-- Lower case, without accents, periods or apostrophes, and one space between
-- words. LIKE's special characters count as spaces, so the result is a literal pattern.
CREATE FUNCTION normalize_name(name text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN trim(regexp_replace(
  regexp_replace(lower(normalize(name, NFKD)), '[\u0300-\u036f.''\u2018\u2019]', '', 'g'),
  '[\s,%_\\-]+', ' ', 'g'));

CREATE TABLE officials (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  bioguide_id text UNIQUE,
  name text NOT NULL,
  last_name text NOT NULL,
  search_name text GENERATED ALWAYS AS (normalize_name(name)) STORED,
  chamber text NOT NULL CHECK (chamber IN ('house', 'senate')),
  state state_code NOT NULL,
  district district_number,
  party text NOT NULL,
  phone phone_number,
  fax_number phone_number,
  email text,
  social_handle text CHECK (social_handle ~ '^[A-Za-z0-9_]{1,15}$'),
  website text,
  contact_form_url text,
  -- The contacts as last imported. A contact that differs from them is an admin's.
  imported_contacts jsonb NOT NULL DEFAULT '{}',
  active boolean NOT NULL DEFAULT true,
  updated_at timestamptz NOT NULL,
  CONSTRAINT only_house_has_districts CHECK ((chamber = 'house') = (district IS NOT NULL))
);
CREATE INDEX officials_by_state ON officials (state) WHERE active;
CREATE INDEX officials_by_last_name ON officials ((NOT active), last_name, id);

CREATE TABLE district_offices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  official_id uuid NOT NULL REFERENCES officials,
  city text NOT NULL,
  phone phone_number,
  fax_number phone_number
);
CREATE INDEX district_offices_by_official ON district_offices (official_id);

CREATE TABLE district_zips (
  zip zip_code NOT NULL,
  state state_code NOT NULL,
  district district_number NOT NULL,
  -- Fraction of the ZIP's land area; null when the source has none.
  share real CHECK (share BETWEEN 0 AND 1),
  PRIMARY KEY (zip, state, district)
);

-- The last imported file of each kind.
CREATE TABLE directory_sources (
  kind text PRIMARY KEY CHECK (kind IN ('members', 'offices', 'zips')),
  -- The date that the file describes; null unless the operator stated it.
  as_of date,
  imported_on date NOT NULL
);
