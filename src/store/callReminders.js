import { buildActionLink } from '@townbell/common/links.js';
import { useAtom } from 'jotai';

import { useDevice } from './runtimeContext';
import { createUserAtom } from './session';

/** `{ actionId, time }` for each scheduled reminder; `time` is in epoch milliseconds. */
const remindersAtom = createUserAtom('callReminders', []);

/** Manages the local notification that reminds the user of `action` at `time`. */
export function useCallReminder(action, time) {
  const { notifications } = useDevice();
  const [reminders, setReminders] = useAtom(remindersAtom);
  const upcomingReminders = reminders.filter(
    reminder => reminder.time > Date.now(),
  );
  const otherReminders = upcomingReminders.filter(
    ({ actionId }) => actionId !== action.id,
  );
  const id = `reminder:${action.id}`;

  /** Resolves to false when notifications are not allowed. */
  async function scheduleReminder() {
    if (!(await notifications.hasPermission())) {
      return false;
    }
    await notifications.scheduleReminder({
      id,
      title: 'Offices are open. Time to call',
      body: action.title,
      url: buildActionLink(action.id),
      time,
    });
    setReminders([
      ...otherReminders,
      { actionId: action.id, time: time.getTime() },
    ]);
    return true;
  }

  async function cancelReminder() {
    await notifications.cancelReminder(id);
    setReminders(otherReminders);
  }

  return {
    isScheduled: upcomingReminders.some(
      ({ actionId }) => actionId === action.id,
    ),
    scheduleReminder,
    cancelReminder,
  };
}
