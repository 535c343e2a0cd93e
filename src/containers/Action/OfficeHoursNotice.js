import { getActionState } from '@townbell/common/actionState.js';
import { getOfficeClosure } from '@townbell/common/officeHours.js';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useCallReminder } from '../../store/callReminders';
import { useToast } from '../../store/toast';
import { formatDateTime } from '../../utils/dates';

const ReminderButton = ({ action, time }) => {
  const { isScheduled, scheduleReminder, cancelReminder } = useCallReminder(
    action,
    time,
  );
  const showToast = useToast();

  const requestReminder = async () => {
    const isAllowed = await scheduleReminder();
    showToast({
      message: isAllowed
        ? `We'll remind you ${formatDateTime(time)}.`
        : "Notifications are off. Turn them on in your phone's settings to get a reminder.",
    });
  };

  return isScheduled ? (
    <Button variant="text" icon="bell-off-outline" onPress={cancelReminder}>
      Cancel reminder
    </Button>
  ) : (
    <Button variant="text" icon="bell-outline" onPress={requestReminder}>
      Remind me when they open
    </Button>
  );
};

const OfficeHoursNotice = ({ action, now }) => {
  const closure = getOfficeClosure(now);
  if (!closure) {
    return null;
  }
  const { opensAt, holidayName } = closure;
  const reason = holidayName ? ` for ${holidayName}` : '';
  const opensBeforeDeadline = getActionState(action, opensAt) === 'published';
  const advice = opensBeforeDeadline
    ? 'You can still leave a voicemail.'
    : 'This action ends before then, so leave a voicemail.';

  return (
    <Notice
      icon="clock-outline"
      message={`Washington offices are closed${reason} until ${formatDateTime(opensAt)} your time. ${advice}`}>
      {opensBeforeDeadline && <ReminderButton action={action} time={opensAt} />}
    </Notice>
  );
};

export default OfficeHoursNotice;
