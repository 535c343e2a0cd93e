import { setImmediate as flushPromises } from 'node:timers/promises';

import { confirmationAtom } from '../../../src/store/confirmation';
import { signOut } from '../../../src/store/session';
import { setUpTestPhone } from './support/testPhone';

const phone = setUpTestPhone();
let notifications;

async function signInAsFollower() {
  phone.api.handlers['GET /v1/me/follows'] = () => ({
    items: [{ name: 'Clean Water Now' }],
  });
  await phone.signIn();
  await flushPromises();
}

async function answerInstantAlertsOffer(isAccepted) {
  notifications.supportsInstantAlerts.mockReturnValue(true);
  await signInAsFollower();
  phone.runtime.store.get(confirmationAtom).resolve(isAccepted);
  await flushPromises();
}

beforeEach(() => {
  notifications = phone.device.notifications;
});

describe('permission', () => {
  test('it is not requested of someone who follows nobody', async () => {
    await phone.signIn();
    await flushPromises();

    expect(notifications.requestPermission).not.toHaveBeenCalled();
  });

  test('it is requested once of a follower on a new phone', async () => {
    await signInAsFollower();

    phone.restart();
    await flushPromises();

    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('instant alerts', () => {
  test.each([
    ['on iOS', false, true],
    ['after a denial', true, false],
  ])('they are not offered %s', async (_, isSupported, isGranted) => {
    notifications.supportsInstantAlerts.mockReturnValue(isSupported);
    notifications.requestPermission.mockResolvedValue(isGranted);

    await signInAsFollower();

    expect(phone.runtime.store.get(confirmationAtom)).toBeNull();
  });

  test.each([true, false])(
    'the socket stays open in the background only when accepted: %s',
    async isAccepted => {
      await answerInstantAlertsOffer(isAccepted);

      phone.device.simulateAppState('background');

      expect(phone.realtime.isConnected).toBe(isAccepted);
    },
  );

  test('a headless start leaves the service until the app is opened', async () => {
    await answerInstantAlertsOffer(true);
    notifications.startInstantAlerts.mockClear();
    phone.device.getAppState = () => 'background';

    phone.restart();
    await flushPromises();
    expect(notifications.startInstantAlerts).not.toHaveBeenCalled();

    phone.device.simulateAppState('active');
    await flushPromises();
    expect(notifications.startInstantAlerts).toHaveBeenCalledTimes(1);
  });

  test('sign-out stops the service', async () => {
    await answerInstantAlertsOffer(true);

    signOut(phone.runtime.store);

    expect(notifications.stopInstantAlerts).toHaveBeenCalledTimes(1);
  });
});
