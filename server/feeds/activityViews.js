function countMethods(methods) {
  const methodCounts = {};
  for (const method of methods) {
    methodCounts[method] = (methodCounts[method] ?? 0) + 1;
  }
  return methodCounts;
}

/** Converts a row of audience.js's selects to the API's Activity shape. */
export function buildActivityView(row) {
  const { id, userId, displayName, subjectId, title, rsvpStatus } = row;
  const details = rsvpStatus
    ? { type: 'rsvp', eventId: subjectId, rsvpStatus }
    : {
        type: 'completion',
        actionId: subjectId,
        methodCounts: countMethods(row.methods),
      };
  const shownAt = row.shownAt.toISOString();
  return { id, shownAt, userId, displayName, title, ...details };
}
