import { SECOND_MS } from '@townbell/common/constants.js';
import nodemailer from 'nodemailer';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
const DEFAULT_REPLY_TIMEOUT_MS = 30 * SECOND_MS;

/** Creates a pooled SMTP transport. TLS is required except to loopback. */
export function createMailTransport(
  smtpUrl,
  { maxConnections, replyTimeoutMs = DEFAULT_REPLY_TIMEOUT_MS },
) {
  return nodemailer.createTransport({
    url: smtpUrl,
    pool: true,
    maxConnections,
    requireTLS: !LOOPBACK_HOSTS.includes(new URL(smtpUrl).hostname),
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: CONNECT_TIMEOUT_MS,
    socketTimeout: replyTimeoutMs,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
}
