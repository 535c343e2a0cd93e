import { getActionState } from '@townbell/common/actionState.js';

import { findOfficialsByIds } from '../directory/officials.js';
import { sql } from '../platform/database.js';

/** Selects the stored columns of `actions`. */
export const ACTION_COLUMNS = sql`
  actions.id, actions.publisher_id, actions.title, actions.body, actions.talking_points,
  actions.methods, actions.target_mode, actions.chamber, actions.target_official_ids,
  actions.script, actions.email_subject, actions.letter_template, actions.tweet_text,
  actions.donate_url, actions.petition_text, actions.petition_goal, actions.deadline,
  actions.state, actions.created_at, actions.published_at`;

/** Selects what is the same for every viewer, from `actions` joined to `publishers`. */
export const SHARED_ACTION_COLUMNS = sql`
  ${ACTION_COLUMNS},
  json_build_object(
    'id', publishers.id, 'name', publishers.name, 'type', publishers.type,
    'verified', publishers.verified, 'domains', publishers.domains) AS publisher,
  (SELECT json_build_object(
      'completionCount', coalesce(sum(stripes.completion_count), 0),
      'signerCount', coalesce(sum(stripes.signer_count), 0))
    FROM action_counters stripes WHERE stripes.action_id = actions.id) AS counters`;

/** Selects the completions of `actionId` by `viewerId`, as a JSON array. */
export function selectOwnCompletions(viewerId, actionId) {
  return sql`
    SELECT coalesce(json_agg(json_build_object(
      'id', own.id, 'method', own.method, 'officialId', own.official_id,
      'outcome', own.outcome, 'visibility', own.visibility, 'occurredAt', own.occurred_at)
      ORDER BY own.occurred_at, own.id), '[]')
    FROM completions own
    WHERE own.user_id = ${viewerId} AND own.action_id = ${actionId}`;
}

/** Selects the input of buildActionViews from `actions` joined to `publishers`. */
export function selectActionColumns(viewerId) {
  return sql`
    ${SHARED_ACTION_COLUMNS},
    (${selectOwnCompletions(viewerId, sql`actions.id`)}) AS my_completions`;
}

function getSpecificTargetIds(action) {
  return action.targetMode === 'specific' ? action.targetOfficialIds : [];
}

async function findSpecificTargets(database, rows) {
  const officialIds = [...new Set(rows.flatMap(getSpecificTargetIds))];
  return officialIds.length > 0
    ? findOfficialsByIds(database, officialIds)
    : [];
}

/** Converts the result of selectOwnCompletions to an Action's `myCompletions`. */
export function buildOwnCompletionViews(completions) {
  return completions.map(completion => ({
    ...completion,
    occurredAt: new Date(completion.occurredAt),
  }));
}

// The fields are listed because spreading a row this wide costs more than reading it.
function buildActionView({ clock, settings }, row, officials) {
  const { completionCount, signerCount } = row.counters;
  const targetIds = getSpecificTargetIds(row);
  return {
    id: row.id,
    publisherId: row.publisherId,
    title: row.title,
    body: row.body,
    talkingPoints: row.talkingPoints,
    methods: row.methods,
    targetMode: row.targetMode,
    chamber: row.chamber,
    targetOfficialIds: row.targetOfficialIds,
    script: row.script,
    emailSubject: row.emailSubject,
    letterTemplate: row.letterTemplate,
    tweetText: row.tweetText,
    donateUrl: row.donateUrl,
    petitionText: row.petitionText,
    petitionGoal: row.petitionGoal,
    deadline: row.deadline?.toISOString() ?? null,
    state: getActionState(row, clock.now()),
    createdAt: row.createdAt.toISOString(),
    publishedAt: row.publishedAt?.toISOString() ?? null,
    publisher: row.publisher,
    targetOfficials: officials.filter(({ id }) => targetIds.includes(id)),
    completionCount,
    signerCount,
    counterVersion: completionCount + signerCount,
    isFaxAvailable: settings.faxAddress !== null,
    myCompletions: buildOwnCompletionViews(row.myCompletions ?? []),
  };
}

/** Converts rows of selectActionColumns or SHARED_ACTION_COLUMNS to the API's Action shape. */
export async function buildActionViews(context, rows) {
  const officials = await findSpecificTargets(context.database, rows);
  return rows.map(row => buildActionView(context, row, officials));
}

/** Returns the Action in any state, or null. The caller checks who may see it. */
export async function findActionView(context, viewerId, actionId) {
  const rows = await context.database.query(sql`
    SELECT ${selectActionColumns(viewerId)}
    FROM actions JOIN publishers ON publishers.id = actions.publisher_id
    WHERE actions.id = ${actionId}`);
  const [action = null] = await buildActionViews(context, rows);
  return action;
}
