/** Returns the state of `action` at `now`: a passed deadline closes it. */
export function getActionState(action, now) {
  const isPastDeadline =
    action.deadline !== null && new Date(action.deadline) <= now;
  return action.state === 'published' && isPastDeadline
    ? 'closed'
    : action.state;
}
