import { getActionState } from '@townbell/common/actionState.js';
import { getOfficeClosure } from '@townbell/common/officeHours.js';
import { isSameDay } from 'date-fns/isSameDay';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import SecondaryText from '../../components/SecondaryText';
import { useCallReminder } from '../../store/callReminders';
import { useNotificationPermission } from '../../store/notificationPermission';
import { useToast } from '../../store/toast';
import { formatDateTime, formatTime } from '../../utils/dates';

const ReminderButton = ({ action, time }) => {
  const { isScheduled, scheduleReminder, cancelReminder } = useCallReminder(
    action,
    time,
  );
  const showToast = useToast();
  const { hasRequested } = useNotificationPermission();
  const refusalMessage = hasRequested
    ? "Notifications are off. Turn them on in your phone's settings to get a reminder."
    : `Reminders need notifications. Follow ${action.publisher.name} to turn them on.`;

  const requestReminder = async () => {
    const isAllowed = await scheduleReminder();
    showToast({
      message: isAllowed
        ? `We'll remind you ${formatDateTime(time)}.`
        : refusalMessage,
    });
  };

  return (
    <Button
      variant="text"
      onPress={isScheduled ? cancelReminder : requestReminder}>
      {isScheduled ? 'Cancel reminder' : 'Remind me'}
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
  const openingText = isSameDay(opensAt, now)
    ? formatTime(opensAt)
    : formatDateTime(opensAt);
  const message = `Washington offices are closed${reason} until ${openingText} your time.`;

  if (getActionState(action, opensAt) === 'closed') {
    return (
      <Notice
        tone="urgent"
        icon="clock-outline"
        message={`${message} This action ends before then, so leave a voicemail.`}
      />
    );
  }
  return (
    <View style={styles.line}>
      <SecondaryText variant="bodySmall" style={styles.message}>
        {message}
      </SecondaryText>
      <ReminderButton action={action} time={opensAt} />
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  message: { flexGrow: 1, flexBasis: 160 },
});

export default OfficeHoursNotice;
