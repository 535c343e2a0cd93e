import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

const MESSAGE_ID_PATTERN = /^Message-ID:\s+<([^@]+)@/im;

/**
 * Starts an SMTP server on loopback. `acceptedIds` has the id of every message
 * that it accepted, and `faultCount` counts the messages that met its `fault`:
 * - "hang", "refuse", "disconnect": the message is not accepted
 * - "delayReply": it is accepted, and the reply waits for `sendDelayedReplies`
 */
export async function startFaultySmtpServer() {
  const smtp = { fault: null, faultCount: 0, acceptedIds: [] };
  const socketsByPort = new Map();
  const delayedReplies = [];

  const faultHandlers = {
    hang() {},
    refuse({ reply }) {
      reply(Object.assign(new Error('Try again later'), { responseCode: 451 }));
    },
    disconnect({ session }) {
      socketsByPort.get(session.remotePort).destroy();
    },
    delayReply({ id, reply }) {
      smtp.acceptedIds.push(id);
      delayedReplies.push(reply);
    },
  };

  async function receiveMessage(stream, session, reply) {
    const [, id] = (await readText(stream)).match(MESSAGE_ID_PATTERN);
    if (smtp.fault) {
      smtp.faultCount += 1;
      faultHandlers[smtp.fault]({ id, session, reply });
    } else {
      smtp.acceptedIds.push(id);
      reply();
    }
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, reply) {
      receiveMessage(stream, session, reply).catch(reply);
    },
  });
  // A sender that is killed resets its connection.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  listener.on('connection', socket =>
    socketsByPort.set(socket.remotePort, socket),
  );
  await once(listener, 'listening');

  return Object.assign(smtp, {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    sendDelayedReplies() {
      smtp.fault = null;
      delayedReplies.splice(0).forEach(reply => reply());
    },
    close: () => new Promise(resolve => server.close(resolve)),
  });
}
