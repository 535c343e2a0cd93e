/** Environment variables for a server on loopback with a local mailbox. */
export function buildLocalEnvironment({ databaseUrl, smtpUrl, port = 0 }) {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'mail@townbell.test',
    FAX_ADDRESS: '{number}@fax.test',
    HOST: '127.0.0.1',
    PORT: String(port),
    TRUST_PROXY: '0',
  };
}
