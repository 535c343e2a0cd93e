import { io } from 'socket.io-client';

import { waitUntil } from './waitUntil.js';

/**
 * Connects as `user` and records every event in `socket.events`. Rejects with
 * the connect_error. `auth` adds handshake fields.
 */
export async function connectSocket(server, user, auth = {}) {
  const socket = io(server.url, {
    auth: { token: user.token, ...auth },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  socket.events = [];
  socket.onAny((name, payload) => socket.events.push({ name, payload }));
  socket.listPayloads = name =>
    socket.events
      .filter(event => event.name === name)
      .map(event => event.payload);
  socket.waitForPayload = (name, isMatch = () => true) =>
    waitUntil(() => socket.listPayloads(name).find(isMatch));

  await new Promise((resolve, reject) => {
    socket.once('connect', resolve);
    socket.once('connect_error', reject);
  });
  return socket;
}
