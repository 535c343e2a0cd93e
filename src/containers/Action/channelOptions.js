import { formatOfficialSalutation } from '@townbell/common/officials.js';
import { isAllowedDonationUrl } from '@townbell/common/urls.js';

import { hasSigned } from '../../utils/completions';
import { METHOD_LABELS } from '../../utils/labels';
import {
  CONTACT_CHANNELS,
  isAddressNeeded,
  isChannelOffered,
  planContacts,
} from '../../utils/targets';

export const CHANNEL_LABELS = {
  ...METHOD_LABELS,
  website: { name: 'Write on their website', icon: 'web' },
  petition: { ...METHOD_LABELS.petition, name: 'Sign' },
  donate: { ...METHOD_LABELS.donate, name: 'Donate' },
};

const DONE_LABELS = {
  call: 'Called today',
  email: 'Emailed',
  fax: 'Faxed',
  tweet: 'Tweeted',
  website: 'Wrote on their website',
  petition: 'Signed',
};

function getCallLabel({ officials, reachableCount, isRetry }) {
  const callCount = officials.length;
  if (callCount === 1) {
    return `${isRetry ? 'Redial' : 'Call'} ${formatOfficialSalutation(officials[0])}`;
  }
  if (isRetry) {
    return `Redial the ${callCount} who didn't answer`;
  }
  if (callCount < reachableCount) {
    return `Call the other ${callCount}`;
  }
  return callCount === 2 ? 'Call both' : `Call all ${callCount}`;
}

function buildOption(
  channel,
  { label = CHANNEL_LABELS[channel].name, isDone = false } = {},
) {
  return isDone
    ? { channel, isDone, label: DONE_LABELS[channel], icon: 'check' }
    : { channel, isDone, label, icon: CHANNEL_LABELS[channel].icon };
}

function listContactOptions(participation) {
  const { action, user } = participation;
  // Without an address, each button asks for it and then carries on.
  if (isAddressNeeded(action, user)) {
    return CONTACT_CHANNELS.filter(
      channel => channel !== 'website' && isChannelOffered(action, channel),
    ).map(channel => buildOption(channel));
  }
  return CONTACT_CHANNELS.flatMap(channel => {
    const plan = planContacts(channel, participation);
    const option = buildOption(channel, {
      label: channel === 'call' ? getCallLabel(plan) : undefined,
      isDone: plan.officials.length === 0,
    });
    return plan.reachableCount > 0 ? [option] : [];
  });
}

/** Lists `{ channel, label, icon, isDone }` for each method that can work, main one first. */
export function listChannelOptions(participation) {
  const { action } = participation;
  const options = listContactOptions(participation);
  if (action.methods.includes('petition')) {
    options.push(buildOption('petition', { isDone: hasSigned(action) }));
  }
  if (
    action.methods.includes('donate') &&
    isAllowedDonationUrl(action.donateUrl, action.publisher.domains)
  ) {
    options.push(buildOption('donate'));
  }
  return options;
}
