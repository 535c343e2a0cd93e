const CLUSTER_EVENT = 'resync';
// 1,000 sockets a second, so that the clients do not all reload at once.
const CLOSE_INTERVAL_MS = 1;

/**
 * Closes this process's sockets after they may have missed events. Clients
 * reconnect, which authenticates them again and makes them reload.
 */
export function resyncLocalSockets(io) {
  [...io.sockets.sockets.values()].forEach((socket, index) => {
    setTimeout(() => socket.conn.close(), index * CLOSE_INTERVAL_MS).unref();
  });
}

export function resyncAllSockets(io) {
  io.serverSideEmit(CLUSTER_EVENT);
  resyncLocalSockets(io);
}

export function listenForResyncs(io) {
  io.on(CLUSTER_EVENT, () => resyncLocalSockets(io));
}
