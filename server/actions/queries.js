import { empty, sql } from '../platform/database.js';
import { ApiError, requireFound } from '../platform/errors.js';
import { buildPage } from '../platform/paging.js';
import { isEditor, requireEditor } from '../publishers/editors.js';
import {
  buildActionViews,
  findActionView,
  selectActionColumns,
} from './actionViews.js';

async function canViewAction(database, user, action) {
  if (action.state === 'published' || action.state === 'closed') {
    return true;
  }
  if (action.state === 'removed' && user.role === 'admin') {
    return true;
  }
  return isEditor(database, user.id, action.publisherId);
}

export async function getAction(context, user, actionId) {
  const action = requireFound(await findActionView(context, user.id, actionId));
  if (!(await canViewAction(context.database, user, action))) {
    throw new ApiError('not_found');
  }
  return action;
}

/** Pages through a publisher's open actions, newest first. */
export async function listOpenActions(context, viewerId, publisherId, page) {
  const { after, limit } = page;
  const cursorCondition = after
    ? sql`AND (actions.published_at, actions.id) < (${after[0]}::timestamptz, ${after[1]}::uuid)`
    : empty;
  const rows = await context.database.query(sql`
    SELECT ${selectActionColumns(viewerId)}
    FROM actions JOIN publishers ON publishers.id = actions.publisher_id
    WHERE actions.publisher_id = ${publisherId}
      AND is_action_open(actions.state, actions.deadline, ${context.clock.now()}) ${cursorCondition}
    ORDER BY actions.published_at DESC, actions.id DESC
    LIMIT ${limit + 1}`);
  const actions = await buildActionViews(context, rows);
  return buildPage(actions, limit, ({ publishedAt, id }) => [publishedAt, id]);
}

/** Pages through a publisher's actions in every state, for its editors. */
export async function listAllActions(context, userId, publisherId, page) {
  await requireEditor(context.database, userId, publisherId);
  const { after, limit } = page;
  const cursorCondition = after
    ? sql`AND (actions.created_at, actions.id) < (${after[0]}::timestamptz, ${after[1]}::uuid)`
    : empty;
  const rows = await context.database.query(sql`
    SELECT ${selectActionColumns(userId)}
    FROM actions JOIN publishers ON publishers.id = actions.publisher_id
    WHERE actions.publisher_id = ${publisherId} ${cursorCondition}
    ORDER BY actions.created_at DESC, actions.id DESC
    LIMIT ${limit + 1}`);
  const actions = await buildActionViews(context, rows);
  return buildPage(actions, limit, ({ createdAt, id }) => [createdAt, id]);
}
