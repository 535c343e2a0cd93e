const FLUSH_DELAY_MS = 20;
const CLUSTER_EVENT = 'announcements';

/**
 * What features tell later features, on every process. Payloads hold ids only
 * and can arrive out of order, so subscribers read current state from the database.
 */
export const ANNOUNCEMENTS = {
  /** `{ actionId, publisherId }`: published, edited after that, closed or removed. */
  actionChanged: 'actionChanged',
  /** `{ userId }` and who could see that deleted user's rows: see feeds/authors.js. */
  authorErased: 'authorErased',
  /**
   * `{ userId, actionId, completionId }`: a completion was added
   * or changed. A change of visibility also has `previousVisibility` and the
   * author's `relationships` at that moment (see findRelationships).
   */
  completionChanged: 'completionChanged',
  /** `{ eventId }`: edited after publishing, cancelled or removed. */
  eventChanged: 'eventChanged',
  /** `{ userId, completionId }`: a letter was queued, sent or refused. */
  letterChanged: 'letterChanged',
  /** `{ userIds }`: the friendship or a block between two users changed. */
  relationshipChanged: 'relationshipChanged',
  /** `{ rsvpId, previousVisibility, relationships }`, as in completionChanged. */
  rsvpCancelled: 'rsvpCancelled',
  /** `{ userId, eventId, rsvpId }`: an RSVP was added or changed. */
  rsvpChanged: 'rsvpChanged',
  /** `{ userId, isRenamed? }`: name or default visibility changed, suspended or deleted. */
  userChanged: 'userChanged',
};

export function createAnnouncer({ io, logger }) {
  const subscriptions = [];
  let pendingAnnouncements = [];
  let flushTimer = null;

  async function notifySubscriber({ name, subscriber }, announcements) {
    const payloads = announcements
      .filter(announcement => announcement.name === name)
      .map(announcement => announcement.payload);
    if (payloads.length === 0) {
      return;
    }
    try {
      await subscriber(payloads);
    } catch (error) {
      logger.error({ error }, `Subscriber of "${name}" failed`);
    }
  }

  function deliverAnnouncements(announcements) {
    subscriptions.forEach(subscription =>
      notifySubscriber(subscription, announcements),
    );
  }

  function flushAnnouncements() {
    clearTimeout(flushTimer);
    flushTimer = null;
    const announcements = pendingAnnouncements;
    pendingAnnouncements = [];
    if (announcements.length > 0) {
      io.serverSideEmit(CLUSTER_EVENT, announcements);
      deliverAnnouncements(announcements);
    }
  }

  io.on(CLUSTER_EVENT, deliverAnnouncements);

  return {
    /** Call after the commit. A burst travels as one NOTIFY. */
    announce(name, payload) {
      pendingAnnouncements.push({ name, payload });
      flushTimer ??= setTimeout(flushAnnouncements, FLUSH_DELAY_MS);
    },
    /** `subscriber` receives an array of payloads. */
    subscribe(name, subscriber) {
      subscriptions.push({ name, subscriber });
    },
    flushAnnouncements,
  };
}
