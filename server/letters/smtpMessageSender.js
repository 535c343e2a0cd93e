import { createMailTransport } from '../platform/mail.js';
import { FAX_NUMBER_PLACEHOLDER } from '../platform/settings.js';
import { renderFaxPdf } from './faxPdf.js';

export const SMTP_CONNECTION_COUNT = 10;

function buildEmail(settings, address, { subject, text, replyTo }) {
  return {
    to: { address },
    replyTo: { address: replyTo },
    subject,
    text,
  };
}

// The mail has no text part, which some gateways print as a cover page.
async function buildFaxMail({ faxAddress }, faxNumber, body) {
  if (!faxAddress) {
    throw new Error('Cannot send a fax: FAX_ADDRESS is not set');
  }
  const digits = faxNumber.replace('+', '');
  return {
    to: { address: faxAddress.replace(FAX_NUMBER_PLACEHOLDER, digits) },
    subject: body.subject ?? `Letter from ${body.senderName}`,
    attachments: [
      { filename: 'letter.pdf', content: await renderFaxPdf(faxNumber, body) },
    ],
  };
}

const MAIL_BUILDERS = { email: buildEmail, fax: buildFaxMail };

/**
 * Creates the MessageSender. `send(channel, to, body)` resolves once the mail
 * server has accepted the message. `to` is an email address or a +1 number;
 * `body` is `{ messageId, senderName, replyTo, subject, text, recipient, date }`.
 */
export function createSmtpMessageSender(settings) {
  const { smtpUrl, mailFrom } = settings;
  const transport = createMailTransport(smtpUrl, {
    maxConnections: SMTP_CONNECTION_COUNT,
  });
  const mailDomain = mailFrom.split('@').at(-1);

  return {
    async send(channel, to, body) {
      // With one recipient, nodemailer rejects if that recipient is refused.
      await transport.sendMail({
        ...(await MAIL_BUILDERS[channel](settings, to, body)),
        // DMARC requires our own domain in From.
        from: { name: `${body.senderName} via Townbell`, address: mailFrom },
        messageId: `<${body.messageId}@${mailDomain}>`,
      });
    },
    /** Rejects the sends that wait for a connection; with `force`, all of them. */
    close: ({ force = false } = {}) => transport.close({ force }),
  };
}
