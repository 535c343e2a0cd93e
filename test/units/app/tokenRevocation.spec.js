import { signOut, tokenAtom } from '../../../src/store/session';
import { MAX_RETRY_DELAY_MS } from '../../../src/utils/backoff';
import { setUpTestPhone } from './support/testPhone';

const phone = setUpTestPhone();

beforeEach(async () => {
  await phone.signIn('sam@example.test');
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

function listValidTokens() {
  return [...phone.api.usersByToken.keys()];
}

function waitForRetry() {
  return jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
}

async function signOutDuringOutage() {
  phone.api.isRefusing = true;
  signOut(phone.runtime.store);
  await jest.advanceTimersByTimeAsync(0);
  phone.api.isRefusing = false;
}

test('sign-out revokes the token at once', async () => {
  signOut(phone.runtime.store);
  await jest.advanceTimersByTimeAsync(0);

  expect(listValidTokens()).toEqual([]);
});

test('the token is revoked when the network returns', async () => {
  phone.device.simulateNetwork(false);
  await signOutDuringOutage();

  phone.device.simulateNetwork(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listValidTokens()).toEqual([]);
});

test('the token is revoked when the server recovers', async () => {
  await signOutDuringOutage();

  await waitForRetry();

  expect(listValidTokens()).toEqual([]);
});

test('a pending revocation survives a restart', async () => {
  await signOutDuringOutage();

  phone.restart();
  await jest.advanceTimersByTimeAsync(0);

  expect(listValidTokens()).toEqual([]);
});

test("a late revocation leaves the next session's token valid", async () => {
  await signOutDuringOutage();
  await phone.signIn('ana@example.test');

  await waitForRetry();

  expect(listValidTokens()).toEqual([phone.runtime.store.get(tokenAtom)]);
});

test('a token that is already invalid is not retried', async () => {
  phone.api.usersByToken.clear();

  signOut(phone.runtime.store);
  await waitForRetry();

  expect(
    phone.api.requests.filter(({ route }) => route === 'DELETE /v1/auth/token'),
  ).toHaveLength(1);
});
