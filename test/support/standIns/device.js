import { EventEmitter } from 'node:events';

function createTestNotifications() {
  const createAsyncMock = result => jest.fn().mockResolvedValue(result);
  return {
    hasPermission: createAsyncMock(true),
    requestPermission: createAsyncMock(true),
    openSettings: createAsyncMock(),
    showPush: createAsyncMock(),
    showBacklog: createAsyncMock(),
    showCallScript: createAsyncMock(),
    hideCallScript: createAsyncMock(),
    scheduleReminder: createAsyncMock(),
    cancelReminder: createAsyncMock(),
    clearNotifications: createAsyncMock(),
    getLaunchPress: createAsyncMock(null),
    supportsInstantAlerts: jest.fn(() => false),
    startInstantAlerts: createAsyncMock(),
    stopInstantAlerts: createAsyncMock(),
  };
}

/** The device service for unit tests. The `simulate…` methods play system events. */
export function createTestDevice() {
  const emitter = new EventEmitter();

  const createSubscriber = eventName => listener => {
    emitter.on(eventName, listener);
    return () => emitter.off(eventName, listener);
  };

  return {
    BrowserView: () => null,
    copyText: jest.fn(),
    getAppState: () => 'active',
    hideSplash: jest.fn(),
    notifications: createTestNotifications(),
    openUrl: jest.fn().mockResolvedValue(),
    shareCsvFile: jest.fn().mockResolvedValue(),
    shareText: jest.fn().mockResolvedValue(),
    subscribeToAppState: createSubscriber('appState'),
    subscribeToNetwork: createSubscriber('network'),
    simulateAppState: appState => emitter.emit('appState', appState),
    simulateNetwork: hasNetwork => emitter.emit('network', hasNetwork),
  };
}
