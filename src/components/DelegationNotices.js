import { formatSeat } from '@townbell/common/officials.js';
import { STATES, hasSenators } from '@townbell/common/states.js';

import Notice from './Notice';

function describeVacancy(seat) {
  return seat.chamber === 'house'
    ? `${formatSeat(seat)}: seat vacant. It has no House member right now.`
    : `${STATES[seat.state].name}: Senate seat vacant.`;
}

function listMessages({ items, state, vacantSeats }) {
  if (items.length === 0 && vacantSeats.length === 0) {
    return ["Your officials aren't in the directory yet."];
  }
  const messages = [...new Set(vacantSeats.map(describeVacancy))];
  if (!hasSenators(state)) {
    messages.push(`${STATES[state].name} has no senators.`);
  }
  return messages;
}

/** Explains why a Delegation lacks a senator or its House member. */
const DelegationNotices = ({ delegation }) =>
  delegation.state === null
    ? null
    : listMessages(delegation).map(message => (
        <Notice key={message} message={message} />
      ));

export default DelegationNotices;
