/** A clock that runs in real time from an offset that tests move. */
export function createMovableClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
}
