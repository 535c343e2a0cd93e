import { SEND_LETTER_TASK } from './attempts.js';
import { sendLetter } from './delivery.js';
import { registerLetterRoutes } from './routes.js';
import { SMTP_CONNECTION_COUNT } from './smtpMessageSender.js';
import { startStatusEvents } from './statusEvents.js';

export default {
  registerRoutes: registerLetterRoutes,
  start: startStatusEvents,
  jobs: {
    tasks: { [SEND_LETTER_TASK]: sendLetter },
    // Keeps every connection busy while other jobs wait on the database.
    concurrency: 8 * SMTP_CONNECTION_COUNT,
  },
};
