async function prepareSignInCode({ server, user: { email } }) {
  await server.anonymous.post('/v1/auth/code', { email }).expect(204);
  return { body: { email, code: server.mailbox.findLatestCode(email) } };
}

export const ANONYMOUS_ROUTES = [
  ['POST /v1/auth/code', 204, ({ user }) => ({ body: { email: user.email } })],
  ['POST /v1/auth/token', 200, prepareSignInCode],
];
