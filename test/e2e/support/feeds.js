import { waitUntil } from '../../support/waitUntil.js';

/** Resolves to the server's socket for `user` once it is subscribed to `feed`. */
export function waitForSubscription(server, user, feed) {
  return waitUntil(() =>
    [...server.context.io.sockets.sockets.values()].find(
      ({ data }) =>
        data.userId === user.id && data.subscriptions.feeds.includes(feed),
    ),
  );
}
