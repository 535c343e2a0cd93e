import notifee, {
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import {
  notifications,
  registerInstantAlertsService,
} from '../../../../src/device/notifications';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

const NOTICE = {
  title: 'Your fax was not sent',
  body: 'Open your history to try again.',
  data: {
    notificationId: 'notification-1',
    url: 'townbell://history',
    sentAt: '2027-01-08T12:00:00.000Z',
  },
};
const CALL_TO_ACTION = {
  title: 'Clean Water Now',
  body: 'Keep the lead pipe fund',
  data: {
    ...NOTICE.data,
    url: 'townbell://actions/action-1',
    publisherId: 'publisher-1',
  },
};

function setPlatform(name) {
  Platform.OS = name;
}

function listDisplayed() {
  return notifee.displayNotification.mock.calls.map(
    ([notification]) => notification,
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('android');
});

describe('pushes', () => {
  test.each([
    ['calls-to-action', CALL_TO_ACTION],
    ['personal-updates', NOTICE],
  ])('the %s channel is created and used', async (channelId, push) => {
    await notifications.showPush(push);

    expect(notifee.createChannel.mock.calls[0][0].id).toBe(channelId);
    expect(listDisplayed()[0].android.channelId).toBe(channelId);
  });

  test('a push opens the app and carries its link', async () => {
    await notifications.showPush(NOTICE);

    expect(listDisplayed()).toMatchObject([
      {
        id: 'notification-1',
        data: NOTICE.data,
        android: { pressAction: { id: 'default' } },
      },
    ]);
  });

  test("a push's content is private on the lock screen", async () => {
    await notifications.showPush(CALL_TO_ACTION);

    expect(listDisplayed()[0].android.visibility).toBe(
      AndroidVisibility.PRIVATE,
    );
  });

  test("Android groups a push under its publisher's summary", async () => {
    await notifications.showPush(CALL_TO_ACTION);

    expect(listDisplayed()).toMatchObject([
      { android: { groupId: 'publisher-1' } },
      { android: { groupId: 'publisher-1', groupSummary: true } },
    ]);
  });

  test("iOS puts a push in its publisher's thread, without a summary", async () => {
    setPlatform('ios');

    await notifications.showPush(CALL_TO_ACTION);

    expect(listDisplayed()).toMatchObject([
      { ios: { threadId: 'publisher-1' } },
    ]);
  });

  test.each([
    ['android', 'Lead &lt;b&gt; &amp; pipes<br>Act'],
    ['ios', 'Lead <b> & pipes\nAct'],
  ])('markup in a push stays text on %s', async (platform, expectedBody) => {
    setPlatform(platform);

    await notifications.showPush({ ...NOTICE, body: 'Lead <b> & pipes\nAct' });

    expect(listDisplayed()[0].body).toBe(expectedBody);
  });

  test('nothing is displayed without permission', async () => {
    notifee.getNotificationSettings.mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus.DENIED,
    });

    await notifications.showPush(NOTICE);

    expect(listDisplayed()).toEqual([]);
  });

  test('a backlog summary links to the inbox', async () => {
    await notifications.showBacklog({
      title: '4 new',
      body: 'From two publishers',
    });

    expect(listDisplayed()).toMatchObject([
      { data: { url: 'townbell://notifications' } },
    ]);
  });
});

describe('calls', () => {
  test('hiding the script cancels the notification that showed it', async () => {
    await notifications.showCallScript({ title: 'What to say', body: 'Hi' });

    await notifications.hideCallScript();

    expect(notifee.cancelDisplayedNotification).toHaveBeenCalledWith(
      listDisplayed()[0].id,
    );
  });

  test('the script makes no sound during the call', async () => {
    await notifications.showCallScript({ title: 'What to say', body: 'Hi' });

    expect(notifee.createChannel.mock.calls[0][0]).not.toHaveProperty('sound');
    expect(listDisplayed()[0].ios).not.toHaveProperty('sound');
  });

  test('a reminder is scheduled for its time, with its link', async () => {
    const time = new Date('2027-01-11T14:00:00Z');
    const { url } = CALL_TO_ACTION.data;

    await notifications.scheduleReminder({
      id: 'reminder-1',
      title: 'Offices are open',
      body: 'Call now',
      url,
      time,
    });

    expect(notifee.createTriggerNotification.mock.calls).toMatchObject([
      [
        { id: 'reminder-1', data: { url } },
        { type: TriggerType.TIMESTAMP, timestamp: time.getTime() },
      ],
    ]);
  });
});

describe('permission', () => {
  test.each([
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
    ['DENIED', false],
    ['NOT_DETERMINED', false],
  ])('status %s reads as %s', async (status, expected) => {
    notifee.getNotificationSettings.mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus[status],
    });

    expect(await notifications.hasPermission()).toBe(expected);
  });

  test('a blocked channel for calls to action reads as no permission', async () => {
    notifee.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await notifications.hasPermission()).toBe(false);
  });

  test('a declined request resolves to false', async () => {
    notifee.requestPermission.mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus.DENIED,
    });

    expect(await notifications.requestPermission()).toBe(false);
  });

  test.each([
    ['android', notifee.openNotificationSettings],
    ['ios', Linking.openSettings],
  ])(
    'settings open with the call that works on %s',
    async (platform, expectedCall) => {
      setPlatform(platform);

      await notifications.openSettings();

      expect(expectedCall).toHaveBeenCalledTimes(1);
    },
  );
});

describe('presses', () => {
  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    '%s reports a press and ignores a dismissal',
    async method => {
      const listener = jest.fn();
      notifications.subscribeToPresses(listener);
      const [handleEvent] = notifee[method].mock.calls[0];

      await handleEvent({
        type: EventType.DISMISSED,
        detail: { notification: NOTICE },
      });
      await handleEvent({
        type: EventType.PRESS,
        detail: { notification: CALL_TO_ACTION },
      });

      expect(listener.mock.calls).toEqual([[CALL_TO_ACTION.data]]);
    },
  );

  test.each([
    ['by a press', { notification: NOTICE }, NOTICE.data],
    ['from the home screen', null, null],
  ])(
    'a cold start %s is recognized',
    async (_, initialNotification, expected) => {
      notifee.getInitialNotification.mockResolvedValueOnce(initialNotification);

      expect(await notifications.getLaunchPress()).toEqual(expected);
    },
  );
});

describe('instant alerts', () => {
  test('starting displays the foreground service notification', async () => {
    await notifications.startInstantAlerts();

    expect(listDisplayed()).toMatchObject([
      { android: { asForegroundService: true, channelId: 'instant-alerts' } },
    ]);
  });

  test('the service task runs until instant alerts are stopped', async () => {
    registerInstantAlertsService();
    const [runServiceTask] = notifee.registerForegroundService.mock.calls[0];
    const onFinish = jest.fn();
    const serviceTask = runServiceTask().then(onFinish);
    await notifications.startInstantAlerts();
    expect(onFinish).not.toHaveBeenCalled();

    await notifications.stopInstantAlerts();
    await serviceTask;

    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
  });
});
