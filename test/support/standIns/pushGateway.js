/** A PushGateway that stores pushes in a list, or refuses those of chosen users. */
export function createListPushGateway() {
  const gateway = {
    tokens: [],
    pushes: [],
    refusedUserIds: new Set(),
    listPushesTo: user =>
      gateway.pushes.filter(push => push.userId === user.id),
    async register(token) {
      gateway.tokens.push(token);
    },
    async send(userId, title, body, data) {
      if (gateway.refusedUserIds.has(userId)) {
        throw new Error(`PushGateway is set to refuse userId=${userId}`);
      }
      gateway.pushes.push({ userId, title, body, data });
    },
  };
  return gateway;
}
