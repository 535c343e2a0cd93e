import { isSameSeat } from '@townbell/common/seats.js';

import { sql } from '../platform/database.js';

function pairBySeat(outgoingOfficials, incomingOfficials) {
  const unpairedOfficials = new Set(incomingOfficials);
  return outgoingOfficials.flatMap(outgoing => {
    const incoming = [...unpairedOfficials].find(official =>
      isSameSeat(official, outgoing),
    );
    unpairedOfficials.delete(incoming);
    return incoming ? [[outgoing.id, incoming.id]] : [];
  });
}

/**
 * An official without a Bioguide id is a provisional entry for a seat. When an
 * import fills that seat, unfinished actions target its real holder instead.
 * A member with an id is a person, and a successor never inherits their actions.
 */
export async function replaceProvisionalTargets(
  transaction,
  { added, removed },
  now,
) {
  const provisionalOfficials = removed.filter(official => !official.bioguideId);
  const replacements = Object.fromEntries(
    pairBySeat(provisionalOfficials, added),
  );
  const actions = await transaction.query(sql`
    UPDATE actions
    SET target_official_ids = ARRAY(
      SELECT coalesce((${replacements}::jsonb ->> target.id::text)::uuid, target.id) AS official_id
      FROM unnest(target_official_ids) WITH ORDINALITY AS target (id, position)
      GROUP BY official_id
      ORDER BY min(position))
    WHERE target_official_ids && ${Object.keys(replacements)}::uuid[]
      AND (state = 'draft' OR is_action_open(state, deadline, ${now}))
    RETURNING id`);
  return actions.length;
}
