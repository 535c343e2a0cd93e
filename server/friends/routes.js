import {
  friendRequestSchema,
  peopleSearchSchema,
} from '@townbell/common/schemas/friends.js';

import { buildSinglePage, parsePageQuery } from '../platform/paging.js';
import { parseId, parseInput } from '../platform/validation.js';
import { blockUser, unblockUser } from './blocks.js';
import {
  acceptFriendRequest,
  cancelFriendRequest,
  declineFriendRequest,
  removeFriend,
  sendFriendRequest,
} from './friendships.js';
import { listPeople, personSortKeySchema } from './lists.js';
import { searchPeople } from './search.js';

export function registerFriendRoutes(router, context) {
  const { database } = context;

  function createListHandler(relationship) {
    return async (request, response) => {
      const page = parsePageQuery(request.query, personSortKeySchema);
      response.json(
        await listPeople(database, request.user.id, relationship, page),
      );
    };
  }

  function createChangeHandler(changeRelationship) {
    return async (request, response) => {
      const otherId = parseId(request.params.userId);
      await changeRelationship(context, request.user.id, otherId);
      response.status(204).end();
    };
  }

  router.get('/v1/users', async (request, response) => {
    const { q } = parseInput(peopleSearchSchema, request.query);
    const people = await searchPeople(database, request.user.id, q);
    response.json(buildSinglePage(people));
  });

  router.get('/v1/friend-requests/incoming', createListHandler('incoming'));
  router.get('/v1/friend-requests/outgoing', createListHandler('outgoing'));
  router.post('/v1/friend-requests', async (request, response) => {
    const { userId } = parseInput(friendRequestSchema, request.body);
    const person = await sendFriendRequest(context, request.user.id, userId);
    response.status(201).json(person);
  });
  router.post(
    '/v1/friend-requests/:userId/accept',
    async (request, response) => {
      const requesterId = parseId(request.params.userId);
      response.json(
        await acceptFriendRequest(context, request.user.id, requesterId),
      );
    },
  );
  router.post(
    '/v1/friend-requests/:userId/decline',
    createChangeHandler(declineFriendRequest),
  );
  router.delete(
    '/v1/friend-requests/:userId',
    createChangeHandler(cancelFriendRequest),
  );

  router.get('/v1/friends', createListHandler('friend'));
  router.delete('/v1/friends/:userId', createChangeHandler(removeFriend));

  router.get('/v1/blocks', createListHandler('blocked'));
  router.put('/v1/blocks/:userId', createChangeHandler(blockUser));
  router.delete('/v1/blocks/:userId', createChangeHandler(unblockUser));
}
