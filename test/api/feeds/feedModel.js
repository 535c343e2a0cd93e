// The audience rule restated over plain objects, independently of the server's SQL.

export function createFeedModel() {
  return {
    completions: [],
    rsvps: new Map(),
    friendPairs: new Set(),
    blocks: new Set(),
  };
}

export function getPairKey(user, otherUser) {
  return [user.id, otherUser.id].sort().join();
}

export function getBlockKey(blocker, blocked) {
  return [blocker.id, blocked.id].join();
}

export function hasBlock(model, user, otherUser) {
  return (
    model.blocks.has(getBlockKey(user, otherUser)) ||
    model.blocks.has(getBlockKey(otherUser, user))
  );
}

export function isShownIn(feed, { visibility, isQueued }) {
  return !isQueued && (visibility === 'public' || visibility === feed);
}

function canSeeAuthor(model, viewer, feed, author) {
  return (
    !author.isRevoked &&
    !hasBlock(model, viewer, author) &&
    (feed === 'community' || model.friendPairs.has(getPairKey(viewer, author)))
  );
}

function listCompletionRows(model, feed) {
  const rows = new Map();
  for (const completion of model.completions) {
    const { author, subject, method, shownSteps } = completion;
    if (isShownIn(feed, completion)) {
      const key = [author.id, subject.id].join();
      const row = rows.get(key) ?? {
        author,
        subject,
        step: Infinity,
        methods: [],
      };
      rows.set(key, {
        ...row,
        step: Math.min(row.step, shownSteps[feed]),
        methods: [...row.methods, method].sort(),
      });
    }
  }
  return [...rows.values()];
}

function listRsvpRows(model) {
  return [...model.rsvps.values()].filter(
    rsvp =>
      rsvp.status !== 'cancelled' &&
      rsvp.author.visibilityDefault !== 'private',
  );
}

/** Returns the rows that `viewer` should see, newest first, as describeActivity does. */
export function listExpectedRows(model, viewer, feed) {
  return [
    ...listCompletionRows(model, feed),
    ...(feed === 'friends' ? listRsvpRows(model) : []),
  ]
    .filter(
      row =>
        !row.subject.isRemoved && canSeeAuthor(model, viewer, feed, row.author),
    )
    .sort((left, right) => right.step - left.step)
    .map(row =>
      [row.author.id, row.subject.id, row.status ?? row.methods].join(' '),
    );
}

export function describeActivity(activity) {
  const { userId, actionId, eventId, rsvpStatus, methodCounts = {} } = activity;
  const methods = Object.entries(methodCounts)
    .flatMap(([method, count]) => Array(count).fill(method))
    .sort();
  return [userId, actionId ?? eventId, rsvpStatus ?? methods].join(' ');
}
