import { waitFor } from '@testing-library/react-native';

import { fetchMe } from '../../../src/api/me';
import { isOfflineAtom } from '../../../src/store/reachability';
import { createUserAtom, signOut, userAtom } from '../../../src/store/session';
import { setUpTestPhone } from './support/testPhone';

const phone = setUpTestPhone();
const draftAtom = createUserAtom('draft', '');

async function expireToken() {
  phone.api.usersByToken.clear();
  await expect(fetchMe()).rejects.toMatchObject({ status: 401 });
}

beforeEach(async () => {
  await phone.signIn('sam@example.test');
  phone.runtime.store.set(draftAtom, 'Dear Senator');
});

test('requests time out after 15 seconds', () => {
  expect(phone.api.httpClient.defaults.timeout).toBe(15_000);
});

test('the session survives a restart', () => {
  phone.restart();

  expect(phone.runtime.store.get(userAtom).email).toBe('sam@example.test');
});

test('a 401 ends the session', async () => {
  await expireToken();

  expect(phone.runtime.store.get(userAtom)).toBeNull();
});

test('after a 401, stored values wait for the same user', async () => {
  await expireToken();

  await phone.signIn('sam@example.test');

  expect(phone.runtime.store.get(draftAtom)).toBe('Dear Senator');
});

test('after a 401, another user does not get the stored values', async () => {
  await expireToken();

  await phone.signIn('ana@example.test');

  expect(phone.runtime.store.get(draftAtom)).toBe('');
});

test("sign-out erases the user's stored values", async () => {
  signOut(phone.runtime.store);

  await phone.signIn('sam@example.test');

  expect(phone.runtime.store.get(draftAtom)).toBe('');
});

test('a refusing server puts the app offline', async () => {
  await fetchMe();
  phone.api.isRefusing = true;

  await expect(fetchMe()).rejects.toMatchObject({ status: 503 });

  await waitFor(() =>
    expect(phone.runtime.store.get(isOfflineAtom)).toBe(true),
  );
});

test.each([
  ['the network is lost', () => phone.device.simulateNetwork(false)],
  [
    'the app is in the background',
    () => phone.device.simulateAppState('background'),
  ],
  ['the user signs out', () => signOut(phone.runtime.store)],
])('the socket closes when %s', (description, triggerEvent) => {
  triggerEvent();

  expect(phone.realtime.isConnected).toBe(false);
});
