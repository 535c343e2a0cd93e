import { INBOX_LINK } from '@townbell/common/links.js';

import { notifyUsers } from '../../../server/push/notifications.js';
import { createAction } from '../fixtures/actions.js';
import { createCompletion } from '../fixtures/completions.js';
import { queueLetter } from '../fixtures/letters.js';
import { prepareApplication, prepareIncomingRequest } from './preparers.js';

async function prepareNotification({ server, user }) {
  await server.database.runTransaction(transaction =>
    notifyUsers(server.context, transaction, {
      userIds: [user.id],
      title: 'Event cancelled',
      body: 'The host cancelled it.',
      url: INBOX_LINK,
    }),
  );
  const { body } = await user.get('/v1/notifications').expect(200);
  return { params: { id: body.items[0].id } };
}

async function prepareCompletion({ server, publisher, user }) {
  const action = await createAction(server, publisher);
  const { id } = await createCompletion(server, user, action);
  return { params: { id }, body: { visibility: 'private' } };
}

async function prepareQueuedLetter({ server, official, publisher, user }) {
  const action = await createAction(server, publisher);
  const { completionId } = await queueLetter(user, action, official);
  return { params: { id: completionId } };
}

export const OWNER_ROUTES = [
  ['DELETE /v1/publishers/:id', 204, prepareApplication()],
  ['POST /v1/friend-requests/:userId/accept', 200, prepareIncomingRequest],
  ['POST /v1/notifications/:id/open', 204, prepareNotification],
  ['PATCH /v1/completions/:id', 200, prepareCompletion],
  ['GET /v1/completions/:id/letter', 200, prepareQueuedLetter],
  ['POST /v1/completions/:id/letter/retry', 200, prepareQueuedLetter],
];
