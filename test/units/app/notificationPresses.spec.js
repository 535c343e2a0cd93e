import { setImmediate as flushPromises } from 'node:timers/promises';

import { pendingLinkAtom } from '../../../src/store/links';
import { handleNotificationPress } from '../../../src/store/notificationPresses';
import { setUpTestPhone } from './support/testPhone';

const PRESS = {
  pressId: 'press-1',
  notificationId: 'notification-1',
  url: 'townbell://history',
};
const OPEN_ROUTE = 'POST /v1/notifications/notification-1/open';

const phone = setUpTestPhone();

async function launchFromPress() {
  phone.device.notifications.getLaunchPress.mockResolvedValue(PRESS);
  phone.restart();
  await flushPromises();
}

test('the press that launched the app keeps its link through sign-in', async () => {
  await launchFromPress();

  await phone.signIn();

  expect(phone.runtime.store.get(pendingLinkAtom)).toBe(PRESS.url);
});

test('a press that is reported again after a restart does not reopen its link', async () => {
  await launchFromPress();
  phone.runtime.store.set(pendingLinkAtom, null);

  await launchFromPress();

  expect(phone.runtime.store.get(pendingLinkAtom)).toBeNull();
});

test('a press made offline is reported as opened on reconnect', async () => {
  await phone.signIn();
  phone.api.handlers[OPEN_ROUTE] = jest.fn();
  phone.api.isRefusing = true;
  phone.device.simulateNetwork(false);
  handleNotificationPress(phone.runtime, PRESS);
  await flushPromises();

  phone.api.isRefusing = false;
  phone.device.simulateNetwork(true);
  await flushPromises();

  expect(phone.api.handlers[OPEN_ROUTE]).toHaveBeenCalled();
});
