/** Returns the status of `event`, or "past" once a published event has ended. */
export function getEventPhase(event, now) {
  const hasEnded = new Date(event.endsAt) <= now;
  return event.status === 'published' && hasEnded ? 'past' : event.status;
}

/** Tells whether `event` takes RSVPs at `now`. */
export function isEventOpen(event, now) {
  return getEventPhase(event, now) === 'published';
}

/** Returns Infinity for an event without a capacity. */
export function countFreeSeats({ capacity, goingCount }) {
  return capacity === null ? Infinity : capacity - goingCount;
}
