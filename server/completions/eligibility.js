import { getActionState } from '@townbell/common/actionState.js';
import {
  formatOfficialName,
  getContactPageUrl,
  isReachable,
} from '@townbell/common/officials.js';
import { isTarget } from '@townbell/common/targets.js';

import { requireDisplayName } from '../accounts/users.js';
import { findOfficialsByIds } from '../directory/officials.js';
import { sql } from '../platform/database.js';
import { ApiError } from '../platform/errors.js';

function indexById(rows) {
  return new Map(rows.map(row => [row.id, row]));
}

function findActionsByIds(database, ids) {
  return database.query(sql`
    SELECT id, publisher_id, title, methods, target_mode, chamber, target_official_ids,
      email_subject, deadline, state, published_at
    FROM actions WHERE id = ANY(${ids})`);
}

/** Loads `{ actionsById, officialsById }`, the rows that checkEligibility reads. */
export async function loadEligibilityRows(
  database,
  { actionIds, officialIds },
) {
  const actions = await findActionsByIds(database, actionIds);
  const officials =
    officialIds.length > 0
      ? await findOfficialsByIds(database, officialIds)
      : [];
  return {
    actionsById: indexById(actions),
    officialsById: indexById(officials),
  };
}

/** Throws unless `action`, which may be missing, accepts completions at `now`. */
export function requireOpenAction(action, now) {
  const state = action && getActionState(action, now);
  if (state === 'closed') {
    throw new ApiError('action_closed');
  }
  if (state !== 'published') {
    throw new ApiError('not_found');
  }
}

function findOfficialError({ action, official, user, method, isOnWebsite }) {
  if (!official || !isTarget(action, official, user)) {
    return "This action doesn't ask you to contact that official.";
  }
  const hasContact = isOnWebsite
    ? getContactPageUrl(official) !== null
    : isReachable(official, method);
  return hasContact
    ? null
    : `${formatOfficialName(official)} can't be reached that way.`;
}

/**
 * Returns `{ action, officials }` from `rows` if `user` may contact every one of
 * `officialIds` by `method`, and throws otherwise. `isOnWebsite` marks an email
 * written on the official's own page; `officialField` names the input to blame.
 */
export function checkEligibility(
  rows,
  { user, actionId, method, officialIds, officialField, isOnWebsite, now },
) {
  const action = rows.actionsById.get(actionId);
  requireOpenAction(action, now);
  if (!action.methods.includes(method)) {
    throw new ApiError('invalid_input', {
      fields: { method: "This action doesn't offer that." },
    });
  }
  requireDisplayName(user);

  const officials = officialIds.map(id => rows.officialsById.get(id));
  for (const official of officials) {
    const message = findOfficialError({
      action,
      official,
      user,
      method,
      isOnWebsite,
    });
    if (message) {
      throw new ApiError('invalid_input', {
        fields: { [officialField]: message },
      });
    }
  }
  return { action, officials };
}

/** Loads the action and officials of one request and applies checkEligibility. */
export async function requireEligibleTargets(
  { database, clock },
  user,
  { actionId, method, officialIds },
) {
  const rows = await loadEligibilityRows(database, {
    actionIds: [actionId],
    officialIds,
  });
  return checkEligibility(rows, {
    user,
    actionId,
    method,
    officialIds,
    officialField: 'officialIds',
    now: clock.now(),
  });
}
