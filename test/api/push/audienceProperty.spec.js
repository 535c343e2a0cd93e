import { HOUR_MS } from '@townbell/common/constants.js';
import fc from 'fast-check';

import { createPublisher } from '../../support/fixtures/publishers.js';
import { createFollower, publishAndSend } from '../../support/fixtures/push.js';
import { setUpTestServer } from '../../support/testServer.js';

const FOLLOW_CHANGES = {
  none: () => {},
  follow: (user, path) => user.put(path, { notify: true }),
  mute: (user, path) => user.put(path, { notify: false }),
  unfollow: (user, path) => user.delete(path),
};

const stepArbitrary = fc.record({
  followChange: fc.constantFrom(...Object.keys(FOLLOW_CHANGES)),
  elapsedHours: fc.constantFrom(1, 2, 5, 13),
});

const server = setUpTestServer();

test('the audience predicts how many people the next push reaches', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 12 }),
    async steps => {
      const publisher = await createPublisher(server);
      const { editor, id } = publisher;
      await createFollower(server, publisher);
      const changingFollower = await createFollower(server, publisher, {
        notify: false,
      });

      for (const { followChange, elapsedHours } of steps) {
        server.clock.advance(elapsedHours * HOUR_MS);
        await FOLLOW_CHANGES[followChange](
          changingFollower,
          `/v1/publishers/${id}/follow`,
        );

        const audience = await editor
          .get(`/v1/publishers/${id}/audience`)
          .expect(200);
        const action = await publishAndSend(server, publisher);
        const funnel = await editor
          .get(`/v1/actions/${action.id}/funnel`)
          .expect(200);

        expect(audience.body.notifiedCount).toBe(funnel.body.sentCount);
      }
    },
  );

  await fc.assert(property, { numRuns: 10 });
});
