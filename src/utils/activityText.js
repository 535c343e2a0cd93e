import { METHODS } from '@townbell/common/constants.js';
import { formatList } from '@townbell/common/text.js';

import { METHOD_LABELS } from './labels';

const METHOD_PHRASES = {
  call: count => (count === 1 ? 'made a call' : `made ${count} calls`),
  email: count => (count === 1 ? 'sent an email' : `sent ${count} emails`),
  fax: count => (count === 1 ? 'sent a fax' : `sent ${count} faxes`),
  tweet: count => (count === 1 ? 'tweeted' : `posted ${count} tweets`),
  petition: () => 'signed',
  donate: () => 'donated',
};

const RSVP_PHRASES = {
  going: 'is going to',
  maybe: 'might go to',
  waitlist: 'is on the waitlist for',
};

function listMethods({ methodCounts }) {
  return METHODS.filter(method => methodCounts[method] > 0);
}

/** Returns what follows the person's name, such as "made 3 calls and signed". */
export function describeActivity(activity) {
  if (activity.type === 'rsvp') {
    return RSVP_PHRASES[activity.rsvpStatus];
  }
  return formatList(
    listMethods(activity).map(method =>
      METHOD_PHRASES[method](activity.methodCounts[method]),
    ),
  );
}

export function getActivityIcon(activity) {
  return activity.type === 'rsvp'
    ? 'calendar-outline'
    : METHOD_LABELS[listMethods(activity)[0]].icon;
}
