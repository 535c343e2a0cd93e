import { createMailTransport } from '../platform/mail.js';

export function createSmtpMessageSender({ smtpUrl, mailFrom }) {
  const transport = createMailTransport(smtpUrl, { maxConnections: 5 });
  return {
    send: (channel, to, { subject, text }) =>
      transport.sendMail({ from: mailFrom, to, subject, text }),
    close: () => transport.close(),
  };
}
