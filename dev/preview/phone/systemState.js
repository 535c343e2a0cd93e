import { atom, createStore } from 'jotai';

// Each phone on the page has its own storage, so two people can be signed in.
export const phoneId = new URLSearchParams(location.search).get('phone') ?? '1';

/** The state of the simulated operating system around the app. */
export const systemStore = createStore();

/** `{ name, text }` of the app that covers Townbell, or null. */
export const externalAppAtom = atom(null);

export const clipboardAtom = atom('');

export const isPageHiddenAtom = atom(false);

export const appStateAtom = atom(get =>
  get(externalAppAtom) || get(isPageHiddenAtom) ? 'background' : 'active',
);
