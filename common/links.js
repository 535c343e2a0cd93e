export const LINK_PREFIX = 'townbell://';

export const HISTORY_LINK = `${LINK_PREFIX}history`;
export const INBOX_LINK = `${LINK_PREFIX}notifications`;

export function buildActionLink(actionId) {
  return `${LINK_PREFIX}actions/${actionId}`;
}

export function buildConsoleLink(publisherId) {
  return `${LINK_PREFIX}console/${publisherId}`;
}

export function buildEventLink(eventId) {
  return `${LINK_PREFIX}events/${eventId}`;
}
