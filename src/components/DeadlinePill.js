import { getActionState } from '@townbell/common/actionState.js';

import { useCurrentTime } from '../store/currentTime';
import { formatDeadline, isDeadlineUrgent } from '../utils/dates';
import Pill from './Pill';

/** Shows "Closed" or the deadline; nothing for an open action without one. */
const DeadlinePill = ({ action }) => {
  const now = useCurrentTime();
  if (getActionState(action, now) === 'closed') {
    return <Pill icon="lock-outline">Closed</Pill>;
  }
  if (!action.deadline) {
    return null;
  }
  return (
    <Pill tone={isDeadlineUrgent(action.deadline, now) ? 'urgent' : 'neutral'}>
      {formatDeadline(action.deadline, now)}
    </Pill>
  );
};

export default DeadlinePill;
