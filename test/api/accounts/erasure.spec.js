import { eraseAccountData } from '../../../server/accounts/erasure.js';
import { createUser } from '../../support/fixtures/users.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();

function eraseAccount(user) {
  return server.database.runTransaction(transaction =>
    eraseAccountData(server.context, transaction, user.id),
  );
}

test("an erased account's token is refused", async () => {
  const user = await createUser(server, { street: '1 Main St' });
  await eraseAccount(user);
  await user.get('/v1/me').expect(401);
});

test('of two admins who leave at once, one must stay', async () => {
  const admins = [
    await createUser(server, { role: 'admin' }),
    await createUser(server, { role: 'admin' }),
  ];
  const results = await Promise.allSettled(admins.map(eraseAccount));
  expect(results.filter(result => result.status === 'rejected')).toMatchObject([
    { reason: { code: 'conflict' } },
  ]);
});
