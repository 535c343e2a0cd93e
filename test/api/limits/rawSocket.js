import { once } from 'node:events';

import WebSocket from 'ws';

/** Opens an Engine.IO connection without sending the Socket.IO handshake. */
export async function openRawSocket(server, headers) {
  const socket = new WebSocket(
    `${server.url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket`,
    { headers },
  );
  await once(socket, 'message');
  return socket;
}

export function encodeHandshake(auth) {
  return `40${JSON.stringify(auth)}`;
}
