import express from 'express';

import { hashText } from '../server/accounts/hashing.js';
import { sql } from '../server/platform/database.js';
import { TEST_LOGINS } from './testLogins.js';

const LISTED_MESSAGE_COUNT = 30;

/** Clears the sign-in throttles of the test logins and of this machine. */
export async function resetTestLoginLimits(database) {
  const keys = ['127.0.0.1', ...TEST_LOGINS.map(({ email }) => email)].map(
    hashText,
  );
  await database.query(
    sql`DELETE FROM rate_limits WHERE split_part(key, ':', 2) = ANY(${keys})`,
  );
}

function summarizeMessage(
  { recipients, subject, text, code, attachments },
  index,
) {
  return {
    index,
    recipient: recipients[0],
    subject,
    text,
    code,
    hasPdf: attachments.length > 0,
  };
}

/** A Vite plugin that serves the mailbox to the page around the phones. */
export function createWorkbenchPlugin(mailbox) {
  const app = express();
  app.get('/', (request, response) => {
    response.json({
      isRefusingLetters: mailbox.isRefusingLetters,
      messages: mailbox.messages
        .map(summarizeMessage)
        .slice(-LISTED_MESSAGE_COUNT)
        .reverse(),
    });
  });
  app.patch('/', express.json(), (request, response) => {
    mailbox.isRefusingLetters = request.body.isRefusingLetters === true;
    response.status(204).end();
  });
  app.get('/:index/fax.pdf', (request, response) => {
    const attachment =
      mailbox.messages[Number(request.params.index)]?.attachments[0];
    if (attachment) {
      response.type('pdf').send(attachment.content);
    } else {
      response.sendStatus(404);
    }
  });

  return {
    name: 'workbench-api',
    configureServer(viteServer) {
      viteServer.middlewares.use('/mailbox', app);
    },
  };
}
