import { STATES, STATE_CODES } from '@townbell/common/states.js';

import { empty, sql } from '../platform/database.js';
import { buildPage } from '../platform/paging.js';
import { OFFICIAL_COLUMNS } from './officials.js';

const SEAT_PATTERN = /^([A-Z]{2})[\s-]*(\d{1,2})?$/;
const TITLE_PATTERN = /^(sen|senator|rep|representative|del|delegate)\.?\s+/i;

// "NY" and "NY-12" name seats. Other text is words of a name, or a state's name.
function matchSearchText(text) {
  const [, state, district] = text.toUpperCase().match(SEAT_PATTERN) ?? [];
  if (STATE_CODES.includes(state)) {
    return district === undefined
      ? sql`state = ${state}`
      : sql`state = ${state} AND district = ${Number(district)}`;
  }
  const states = STATE_CODES.filter(code =>
    STATES[code].name.toLowerCase().startsWith(text.toLowerCase()),
  );
  const name = sql`normalize_name(${text.replace(TITLE_PATTERN, '')})`;
  return sql`(
    state = ANY(${states}::text[])
    OR ${name} <> '' AND NOT EXISTS (
      SELECT FROM unnest(string_to_array(${name}, ' ')) AS word
      WHERE strpos(search_name, word) = 0))`;
}

/** Returns a page of the officials that match `text`, by last name, inactive ones last. */
export async function searchOfficials(
  database,
  { text, limit, after, includeInactive = false },
) {
  const rows = await database.query(sql`
    SELECT ${OFFICIAL_COLUMNS} FROM officials
    WHERE (active OR ${includeInactive}) AND ${matchSearchText(text)}
      ${after ? sql`AND (NOT active, last_name, id) > (${after[0]}, ${after[1]}, ${after[2]})` : empty}
    ORDER BY NOT active, last_name, id
    LIMIT ${limit + 1}`);
  return buildPage(rows, limit, official => [
    !official.active,
    official.lastName,
    official.id,
  ]);
}
