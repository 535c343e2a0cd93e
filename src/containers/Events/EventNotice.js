import { countFreeSeats } from '@townbell/common/events.js';
import { formatCount } from '@townbell/common/text.js';

import Notice from '../../components/Notice';

const PHASE_NOTICES = {
  draft: {
    icon: 'pencil-outline',
    message: 'This is a draft. Only editors can see it.',
  },
  past: { icon: 'history', message: 'This event has ended.' },
  cancelled: { tone: 'error', message: 'The host cancelled this event.' },
  removed: {
    tone: 'error',
    message: 'An admin removed this event. Only editors can see it.',
  },
};

const RSVP_NOTICES = {
  going: { tone: 'done', icon: 'check', message: "You're going." },
  maybe: {
    tone: 'info',
    icon: 'help-circle-outline',
    message: 'You said maybe.',
  },
};

const WAITLIST_STYLE = { tone: 'urgent', icon: 'timer-sand' };

function selectNotice(event, phase) {
  if (phase !== 'published') {
    return PHASE_NOTICES[phase];
  }
  if (event.myRsvp?.status === 'waitlist') {
    const position = formatCount(event.myRsvp.waitlistPosition);
    return {
      ...WAITLIST_STYLE,
      message: `You're number ${position} on the waitlist. We'll notify you if you get a spot.`,
    };
  }
  if (event.myRsvp) {
    return RSVP_NOTICES[event.myRsvp.status];
  }
  return countFreeSeats(event) === 0
    ? {
        ...WAITLIST_STYLE,
        message:
          'Waitlist only. Spots that open up go to people in the order they joined.',
      }
    : null;
}

/** Says why the event takes no RSVPs, or where the viewer stands. */
const EventNotice = ({ event, phase }) => {
  const notice = selectNotice(event, phase);
  return notice && <Notice {...notice} />;
};

export default EventNotice;
