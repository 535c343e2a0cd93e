export const METHODS = ['call', 'email', 'fax', 'tweet', 'petition', 'donate'];

/** The methods that are addressed to an official. */
export const CONTACT_METHODS = ['call', 'email', 'fax', 'tweet'];

export const VISIBILITIES = ['public', 'friends', 'private'];

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
