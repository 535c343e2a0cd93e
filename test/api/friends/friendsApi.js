const LIST_PATHS = {
  friend: '/v1/friends',
  incoming: '/v1/friend-requests/incoming',
  outgoing: '/v1/friend-requests/outgoing',
  blocked: '/v1/blocks',
};

export const EMPTY_LISTS = {
  friend: [],
  incoming: [],
  outgoing: [],
  blocked: [],
};

/** Each function sends one request as `user` about `other`. */
export const friendsApi = {
  send: (user, other) => user.post('/v1/friend-requests', { userId: other.id }),
  accept: (user, other) => user.post(`/v1/friend-requests/${other.id}/accept`),
  decline: (user, other) =>
    user.post(`/v1/friend-requests/${other.id}/decline`),
  cancel: (user, other) => user.delete(`/v1/friend-requests/${other.id}`),
  unfriend: (user, other) => user.delete(`/v1/friends/${other.id}`),
  block: (user, other) => user.put(`/v1/blocks/${other.id}`),
  unblock: (user, other) => user.delete(`/v1/blocks/${other.id}`),
};

/** Returns the user ids in each of the four lists of `user`. */
export async function fetchLists(user) {
  const entries = await Promise.all(
    Object.entries(LIST_PATHS).map(async ([relationship, path]) => {
      const { body } = await user.get(path).expect(200);
      return [relationship, body.items.map(person => person.id)];
    }),
  );
  return Object.fromEntries(entries);
}

export async function searchPeople(user, q) {
  const { body } = await user.get('/v1/users').query({ q }).expect(200);
  return body.items;
}
