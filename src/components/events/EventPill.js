import { countFreeSeats, getEventPhase } from '@townbell/common/events.js';

import { useCurrentTime } from '../../store/currentTime';
import Pill from '../Pill';

const PHASE_PILLS = {
  draft: { label: 'Draft', icon: 'pencil-outline' },
  published: { label: 'Published', tone: 'done' },
  past: { label: 'Ended' },
  cancelled: { label: 'Cancelled', tone: 'error' },
  removed: { label: 'Removed', tone: 'error' },
};

const RSVP_PILLS = {
  going: { label: 'Going', tone: 'done', icon: 'check' },
  maybe: { label: 'Maybe', tone: 'info' },
  waitlist: { label: 'On the waitlist', tone: 'urgent', icon: 'timer-sand' },
};

const FULL_PILL = { label: 'Waitlist', tone: 'urgent' };

function selectPill(event, phase, showsPhase) {
  if (showsPhase || phase !== 'published') {
    return PHASE_PILLS[phase];
  }
  if (event.myRsvp) {
    return RSVP_PILLS[event.myRsvp.status];
  }
  return countFreeSeats(event) === 0 ? FULL_PILL : null;
}

/** For an open event, the viewer's RSVP or "Waitlist", unless `showsPhase`. */
const EventPill = ({ event, showsPhase = false }) => {
  const phase = getEventPhase(event, useCurrentTime());
  const pill = selectPill(event, phase, showsPhase);
  return (
    pill && (
      <Pill tone={pill.tone} icon={pill.icon}>
        {pill.label}
      </Pill>
    )
  );
};

export default EventPill;
