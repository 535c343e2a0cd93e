import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const CODE_SUBJECT_PATTERN = /^(\d+) is your Townbell code$/;

function createRefusal() {
  return Object.assign(new Error('Letters are set to be refused'), {
    responseCode: 554,
  });
}

/**
 * Starts an SMTP server on loopback. `messages` holds mailparser results with
 * `recipients` and, for sign-in mail, `code`. Set `isRefusingLetters` to refuse
 * everything but sign-in codes.
 */
export async function startMailbox({ onMessage } = {}) {
  const mailbox = { messages: [], isRefusingLetters: false };

  async function receiveMessage(stream, session) {
    const mail = await simpleParser(stream);
    const code = mail.subject?.match(CODE_SUBJECT_PATTERN)?.[1];
    if (!code && mailbox.isRefusingLetters) {
      throw createRefusal();
    }
    const recipients = session.envelope.rcptTo.map(({ address }) => address);
    mailbox.messages.push({ ...mail, recipients, code });
    await onMessage?.();
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      receiveMessage(stream, session).then(() => callback(), callback);
    },
  });
  // A sender that is killed resets its connection, which is not our failure.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    findLatestCode: email =>
      mailbox.messages.findLast(
        message => message.code && message.recipients.includes(email),
      )?.code,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  });
}
