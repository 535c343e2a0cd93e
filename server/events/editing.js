import { eventContentSchema } from '@townbell/common/schemas/events.js';
import { formatCount } from '@townbell/common/text.js';

import { sql } from '../platform/database.js';
import { ApiError } from '../platform/errors.js';
import { parseInput } from '../platform/validation.js';
import { requireEditor } from '../publishers/editors.js';
import {
  announceEventChange,
  EVENT_COLUMNS,
  lockEventAsEditor,
  requirePhase,
} from './eventRows.js';
import { getEventView } from './eventViews.js';
import { notifyOfEventChange } from './notices.js';
import { promoteWaitlist } from './seats.js';
import { resolveInstant, resolveTimeZone } from './timeZones.js';

const CONTENT_COLUMNS = sql`
  title, description, starts_at, ends_at, time_zone, online, venue, state, capacity`;

function listContentValues(content) {
  return sql`
    ${content.title}, ${content.description}, ${content.startsAt}, ${content.endsAt},
    ${content.timeZone}, ${content.online}, ${content.venue}, ${content.state}, ${content.capacity}`;
}

/** Converts wall-clock times to instants and applies the rules that span fields. */
function parseContent(fields) {
  const timeZone = resolveTimeZone(fields.timeZone);
  return parseInput(eventContentSchema, {
    ...fields,
    timeZone,
    startsAt: resolveInstant(fields.startsAt, timeZone, 'startsAt'),
    endsAt: resolveInstant(fields.endsAt, timeZone, 'endsAt'),
  });
}

export function requireFutureEnd({ clock }, { endsAt }) {
  if (new Date(endsAt) <= clock.now()) {
    throw new ApiError('invalid_input', {
      fields: { endsAt: 'That end time has passed. Choose a later one.' },
    });
  }
}

function requireSufficientCapacity({ capacity }, goingCount) {
  if (capacity !== null && capacity < goingCount) {
    throw new ApiError('invalid_input', {
      fields: {
        capacity: `${formatCount(goingCount)} people are already going. Allow at least that many.`,
      },
    });
  }
}

async function insertDraft({ clock }, database, publisherId, content) {
  const { id } = await database.queryOne(sql`
    INSERT INTO events (publisher_id, created_at, ${CONTENT_COLUMNS})
    VALUES (${publisherId}, ${clock.now()}, ${listContentValues(content)})
    RETURNING id`);
  return id;
}

export async function createEvent(context, userId, { publisherId, ...fields }) {
  const { database } = context;
  await requireEditor(database, userId, publisherId);
  const content = parseContent(fields);
  requireFutureEnd(context, content);
  const eventId = await insertDraft(context, database, publisherId, content);
  return getEventView(database, userId, eventId);
}

/** Copies an event's content, without its RSVPs, into a new draft. */
export function duplicateEvent(context, userId, eventId) {
  return context.database.runTransaction(async transaction => {
    const event = await lockEventAsEditor(transaction, userId, eventId);
    requirePhase(context, event, ['draft', 'published', 'past', 'cancelled']);
    const copyId = await insertDraft(
      context,
      transaction,
      event.publisherId,
      event,
    );
    return getEventView(transaction, userId, copyId);
  });
}

export function updateEvent(context, userId, eventId, changes) {
  return context.database.runTransaction(async transaction => {
    const event = await lockEventAsEditor(transaction, userId, eventId);
    requirePhase(context, event, ['draft', 'published']);
    const content = parseContent({ ...event, ...changes });
    requireFutureEnd(context, content);
    requireSufficientCapacity(content, event.goingCount);

    const updatedEvent = await transaction.queryOne(sql`
      UPDATE events SET (${CONTENT_COLUMNS}) = (${listContentValues(content)})
      WHERE id = ${eventId}
      RETURNING ${EVENT_COLUMNS}`);
    if (event.status === 'published') {
      await notifyOfEventChange(context, transaction, event, updatedEvent);
      await promoteWaitlist(context, transaction, updatedEvent);
      announceEventChange(context, transaction, eventId);
    }
    return getEventView(transaction, userId, eventId);
  });
}

export function deleteDraft(context, userId, eventId) {
  return context.database.runTransaction(async transaction => {
    const event = await lockEventAsEditor(transaction, userId, eventId);
    requirePhase(context, event, ['draft']);
    await transaction.query(sql`DELETE FROM events WHERE id = ${eventId}`);
  });
}
