import { setTimeout as sleep } from 'node:timers/promises';

import { CLIENT_EVENTS, SERVER_EVENTS } from '@townbell/common/socketEvents.js';

import { createApiClient } from '../../support/apiClient.js';
import { listPending } from '../../support/fixtures/push.js';
import { connectSocket } from '../../support/socketClient.js';

const RECONNECT_DELAY_MS = 500;

/**
 * Stays connected to `node` as the app does: it views Community, acknowledges
 * pushes, and fetches the pending ones after each reconnection.
 */
export function startLiveClient(node, user) {
  const client = { user, socket: null, notificationIds: new Set() };
  let isStopped = false;

  function receivePush(socket, { data: { notificationId } }) {
    client.notificationIds.add(notificationId);
    socket.emit(CLIENT_EVENTS.pushAcknowledge, { ids: [notificationId] });
  }

  async function resync(socket) {
    socket.on(SERVER_EVENTS.pushNew, push => receivePush(socket, push));
    await socket.emitWithAck(CLIENT_EVENTS.subscriptionsUpdate, {
      feeds: ['community'],
    });
    const api = createApiClient(node.process.url, user.token);
    (await listPending(api)).forEach(push => receivePush(socket, push));
  }

  async function attemptConnection() {
    let socket;
    try {
      socket = await connectSocket(node.process, user);
      await resync(socket);
      client.socket = socket;
    } catch {
      socket?.close();
    }
  }

  async function maintainConnection() {
    while (!isStopped) {
      if (!client.socket?.connected) {
        await attemptConnection();
      }
      await sleep(RECONNECT_DELAY_MS);
    }
    client.socket?.close();
  }

  const loop = maintainConnection();
  client.stop = () => {
    isStopped = true;
    return loop;
  };
  return client;
}
