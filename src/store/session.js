import { useMutation } from '@tanstack/react-query';
import { atom, useAtomValue, useStore } from 'jotai';

import { createToken, requestSignInCode } from '../api/auth';
import { deleteMe, patchMe } from '../api/me';
import {
  createDeviceAtom,
  createStoredAtom,
  removeStoredValues,
} from './storage';
import { queueTokenRevocation } from './tokenRevocation';

/** `{ token, user }`, or null when signed out. */
const sessionAtom = createDeviceAtom('session', null);

export const tokenAtom = atom(get => get(sessionAtom)?.token ?? null);

export const userAtom = atom(
  get => get(sessionAtom)?.user ?? null,
  (get, set, user) => {
    const session = get(sessionAtom);
    // A response can arrive after its user has signed out.
    if (session?.user.id === user.id) {
      set(sessionAtom, { ...session, user });
    }
  },
);

const userIdAtom = atom(get => get(userAtom)?.id ?? null);

function getUserKeyPrefix(userId) {
  return `user:${userId}:`;
}

/**
 * Creates a stored atom that belongs to the signed-in user. Its value waits for
 * that same user after a 401, and is erased by sign-out.
 */
export function createUserAtom(key, initialValue) {
  return createStoredAtom(get => {
    const userId = get(userIdAtom);
    return userId && getUserKeyPrefix(userId) + key;
  }, initialValue);
}

export async function signIn(store, credentials) {
  store.set(sessionAtom, await createToken(credentials));
}

/** Returns to Welcome and keeps the user's stored values. */
export function expireSession(store) {
  store.set(sessionAtom, null);
}

function eraseSession(store, userId) {
  expireSession(store);
  removeStoredValues(store, getUserKeyPrefix(userId));
}

export function signOut(store) {
  queueTokenRevocation(store, store.get(tokenAtom));
  eraseSession(store, store.get(userIdAtom));
}

async function deleteAccount(store) {
  const userId = store.get(userIdAtom);
  await deleteMe();
  eraseSession(store, userId);
}

export function useUser() {
  return useAtomValue(userAtom);
}

export function useSessionActions() {
  const store = useStore();
  return {
    requestSignInCode,
    signIn: credentials => signIn(store, credentials),
    signOut: () => signOut(store),
  };
}

export function useDeleteAccount() {
  const store = useStore();
  return useMutation({ mutationFn: () => deleteAccount(store) });
}

export function useUpdateProfile() {
  const store = useStore();
  return useMutation({
    mutationFn: changes => patchMe(changes),
    onSuccess: user => store.set(userAtom, user),
  });
}
