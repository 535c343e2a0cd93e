const CLUSTER_EVENT = 'resync';
// 1,000 sockets a second, so that the clients do not all reload at once.
const CLOSE_INTERVAL_MS = 1;

/** Recovers from events that this process, or every process, may have missed. */
export function createResync(io) {
  const subscribers = [];

  /** Clients reconnect, which authenticates them again and makes them reload. */
  function resyncLocalSockets() {
    [...io.sockets.sockets.values()].forEach((socket, index) => {
      setTimeout(() => socket.conn.close(), index * CLOSE_INTERVAL_MS).unref();
    });
    subscribers.forEach(subscriber => subscriber());
  }

  io.on(CLUSTER_EVENT, resyncLocalSockets);

  return {
    resyncLocalSockets,
    resyncAllSockets() {
      io.serverSideEmit(CLUSTER_EVENT);
      resyncLocalSockets();
    },
    /** `subscriber` is called on each resync of this process. */
    subscribe(subscriber) {
      subscribers.push(subscriber);
    },
  };
}
