import { EventEmitter } from 'node:events';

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
    openUrl: jest.fn().mockResolvedValue(),
    shareText: jest.fn().mockResolvedValue(),
    subscribeToAppState: createSubscriber('appState'),
    subscribeToLinks: createSubscriber('link'),
    subscribeToNetwork: createSubscriber('network'),
    simulateAppState: appState => emitter.emit('appState', appState),
    simulateLink: url => emitter.emit('link', url),
    simulateNetwork: hasNetwork => emitter.emit('network', hasNetwork),
  };
}
