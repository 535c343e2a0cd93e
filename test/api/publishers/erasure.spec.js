import { erasePublisherData } from '../../../server/publishers/erasure.js';
import {
  APPLICATION_CONTENT,
  createPublisher,
} from '../../support/fixtures/publishers.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();

function eraseUser(user) {
  return server.database.runTransaction(transaction =>
    erasePublisherData(server.context, transaction, user.id),
  );
}

test('erasure subtracts the user from follower counts', async () => {
  const publisher = await createPublisher(server);
  const user = await createUser(server);
  await user.put(`/v1/publishers/${publisher.id}/follow`);
  await publisher.editor.put(`/v1/publishers/${publisher.id}/follow`);

  await eraseUser(user);

  const { body } = await user.get(`/v1/publishers/${publisher.id}`);
  expect(body).toMatchObject({ isFollowing: false, followerCount: 1 });
});

test('erasure deletes editor rights and applications', async () => {
  const { editor } = await createPublisher(server);
  await editor.post('/v1/publishers', APPLICATION_CONTENT).expect(201);

  await eraseUser(editor);

  expect((await editor.get('/v1/me/publishers')).body.items).toEqual([]);
});
