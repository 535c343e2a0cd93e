import { EventEmitter } from 'node:events';

/**
 * The realtime service as an in-process emitter. `receive` plays a server
 * event; `sentEvents` records what the app emitted.
 */
export function createRealtimeEmitter() {
  const emitter = new EventEmitter().setMaxListeners(0);

  function setConnected(isConnected) {
    if (realtime.isConnected !== isConnected) {
      realtime.isConnected = isConnected;
      emitter.emit(isConnected ? 'connect' : 'disconnect');
    }
  }

  const realtime = {
    isConnected: false,
    sentEvents: [],
    connect: () => setConnected(true),
    disconnect: () => setConnected(false),
    on(eventName, listener) {
      emitter.on(eventName, listener);
      return () => emitter.off(eventName, listener);
    },
    emit(name, payload, acknowledge) {
      if (realtime.isConnected) {
        realtime.sentEvents.push({ name, payload });
        acknowledge?.({});
      }
    },
    receive: (eventName, payload) => emitter.emit(eventName, payload),
  };
  return realtime;
}
